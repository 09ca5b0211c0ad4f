import BlobUtil from 'react-native-blob-util';

import type {FileDownloader} from './FileDownloader';

export const nativeFileDownloader: FileDownloader = {
  async download({url, headers, fileName, mimeType}) {
    const path = `${BlobUtil.fs.dirs.CacheDir}/${fileName}`;
    const response = await BlobUtil.config({path, overwrite: true}).fetch(
      'GET',
      url,
      headers,
    );
    const statusCode = response.info().status;
    if (statusCode === 200) {
      return {
        ok: true,
        file: {uri: `file://${encodeURI(path)}`, name: fileName, mimeType},
      };
    }
    // The library writes an error's body to the file too.
    const body = String(await BlobUtil.fs.readFile(path, 'utf8'));
    await BlobUtil.fs.unlink(path);
    return {ok: false, statusCode, body};
  },
};
