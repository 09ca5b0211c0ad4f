import 'react-native-get-random-values';

import type {RandomSource} from './RandomSource';

/** Installed by react-native-get-random-values; Hermes has no `crypto`. */
declare const crypto: {getRandomValues(bytes: Uint8Array): Uint8Array};

export const nativeRandomSource: RandomSource = {
  getRandomBytes: byteCount =>
    crypto.getRandomValues(new Uint8Array(byteCount)),
};
