import {useCallback, useEffect, useState} from 'react';
import {useAdapters} from '../../context';

type CameraStatus = 'requesting' | 'ready' | 'denied' | 'failed';

export function useCameraAccess() {
  const {scanner} = useAdapters();
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>('requesting');

  const requestCamera = useCallback(async () => {
    try {
      setCameraStatus((await scanner.requestPermission()) ? 'ready' : 'denied');
    } catch {
      setCameraStatus('failed');
    }
  }, [scanner]);

  useEffect(() => {
    requestCamera();
  }, [requestCamera]);

  return {
    cameraStatus,
    requestCamera,
    reportCameraError: () => setCameraStatus('failed'),
  };
}
