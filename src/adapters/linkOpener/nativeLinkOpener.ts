import {Linking} from 'react-native';

import type {LinkOpener} from './LinkOpener';

export const nativeLinkOpener: LinkOpener = {
  // No canOpenURL check: since Android 11 it can be false for an installed app.
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
