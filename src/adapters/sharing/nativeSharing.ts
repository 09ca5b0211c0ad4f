import Share from 'react-native-share';

import type {Sharing} from './Sharing';

export const nativeSharing: Sharing = {
  async shareFile({uri, name, mimeType}) {
    await Share.open({
      url: uri,
      type: mimeType,
      title: name,
      failOnCancel: false,
    });
  },
  async shareText({title, text}) {
    await Share.open({
      message: text,
      title,
      subject: title,
      failOnCancel: false,
    });
  },
};
