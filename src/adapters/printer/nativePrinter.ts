import {Platform} from 'react-native';
import Bluetooth from 'react-native-bluetooth-classic';
import {PERMISSIONS, RESULTS, request} from 'react-native-permissions';

import type {Clock} from '../clock/Clock';
import {createSerialPrinter} from './createSerialPrinter';
import type {Printer} from './Printer';

const ANDROID_12_API_LEVEL = 31;

async function requestPermission(): Promise<boolean> {
  // Earlier versions grant BLUETOOTH at installation.
  if (Number(Platform.Version) < ANDROID_12_API_LEVEL) {
    return true;
  }
  return (
    (await request(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT)) === RESULTS.GRANTED
  );
}

export function createNativePrinter(clock: Clock): Printer {
  return {
    isSupported: Platform.OS === 'android',
    ...createSerialPrinter(Bluetooth, requestPermission, clock),
  };
}
