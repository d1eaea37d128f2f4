import { useEffect, useImperativeHandle } from 'react';

import type { PhotoCameraProps } from '../../src/services';

/** The component's `startCamera` and `takePhoto` are Jest mocks that succeed. */
export function createMockPhotoCamera() {
  const startCamera = jest.fn().mockResolvedValue(undefined);
  const takePhoto = jest.fn().mockResolvedValue('file:///camera.jpg');

  function MockPhotoCamera({ ref, onReady, onError }: PhotoCameraProps): null {
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => {
      startCamera().then(onReady, onError);
    }, [onReady, onError]);
    return null;
  }

  return Object.assign(MockPhotoCamera, { startCamera, takePhoto });
}
