import {useRef, useState} from 'react';
import type {View} from 'react-native';
import {useAdapters} from '../../context';
import {useServices} from '../../store/hooks';

/** Shares the view that has `paperRef` as a PNG image. */
export function useImageSharing() {
  const {sharing, viewCapture} = useAdapters();
  const {logger} = useServices();
  const paperRef = useRef<View>(null);
  const [hasFailed, setHasFailed] = useState(false);

  async function shareImage(name: string) {
    if (!paperRef.current) {
      return;
    }
    setHasFailed(false);
    try {
      const uri = await viewCapture.captureImage(paperRef.current);
      await sharing.shareFile({
        uri,
        name: `${name}.png`,
        mimeType: 'image/png',
      });
    } catch {
      logger.warn('image_share_failed');
      setHasFailed(true);
    }
  }

  return {paperRef, shareImage, hasFailed};
}
