import {useCallback, useEffect, useState} from 'react';
import type {
  PrinterDevice,
  PrinterErrorCode,
} from '../../adapters/printer/Printer';
import {useAdapters} from '../../context';
import {getPrinterErrorCode} from './printFailure';

export interface PairedDevices {
  /** `undefined` until the first answer, and after a failure. */
  devices?: PrinterDevice[];
  errorCode?: PrinterErrorCode;
}

export function usePairedDevices() {
  const {appLifecycle, printer} = useAdapters();
  const [result, setResult] = useState<PairedDevices>({});

  const reloadDevices = useCallback(async () => {
    try {
      setResult({devices: await printer.listPairedDevices()});
    } catch (error) {
      setResult({errorCode: getPrinterErrorCode(error)});
    }
  }, [printer]);

  useEffect(() => {
    reloadDevices();
  }, [reloadDevices]);

  // Closing Android's permission prompt also returns to the foreground, so reloading after a refusal would prompt again.
  const isAllowed =
    result.devices !== undefined || result.errorCode === 'bluetoothOff';
  useEffect(
    () =>
      appLifecycle.subscribe(isForeground => {
        if (isForeground && isAllowed) {
          reloadDevices();
        }
      }),
    [appLifecycle, isAllowed, reloadDevices],
  );

  return {...result, reloadDevices};
}
