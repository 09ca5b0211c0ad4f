import {useTranslation} from 'react-i18next';
import {
  PrinterError,
  type PrinterErrorCode,
} from '../../adapters/printer/Printer';
import type {IconName} from '../../components';
import {useAdapters} from '../../context';

export type PrintFailure = PrinterErrorCode | 'notSelected';

const ICONS: Record<PrintFailure, IconName> = {
  notSelected: 'printer-outline',
  bluetoothOff: 'bluetooth-off',
  permissionDenied: 'lock-outline',
  unreachable: 'printer-off-outline',
  interrupted: 'printer-alert',
};

export function getPrinterErrorCode(error: unknown): PrinterErrorCode {
  return error instanceof PrinterError ? error.code : 'interrupted';
}

/** The text of a failure, and the system settings that resolve it, if any. */
export function useFailureDescription(failure: PrintFailure) {
  const {t} = useTranslation();
  const {linkOpener, printer} = useAdapters();
  const settingsActions: Partial<
    Record<PrintFailure, {label: string; onPress: () => unknown}>
  > = {
    bluetoothOff: {
      label: t('printer.bluetoothSettings'),
      onPress: () => printer.openBluetoothSettings(),
    },
    permissionDenied: {
      label: t('printer.appSettings'),
      onPress: () => linkOpener.openAppSettings(),
    },
  };
  return {
    icon: ICONS[failure],
    title: t(`printer.errors.${failure}.title`),
    message: t(`printer.errors.${failure}.message`),
    settingsAction: settingsActions[failure],
  };
}
