import {captureRef} from 'react-native-view-shot';

import type {ViewCapture} from './ViewCapture';

export const nativeViewCapture: ViewCapture = {
  async captureImage(view) {
    const location = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      fileName: 'kilau-',
      // iOS's default method fails on a view that is taller than the screen.
      useRenderInContext: true,
    });
    // Android returns a URI and iOS a path.
    return location.startsWith('file://') ? location : `file://${location}`;
  },
};
