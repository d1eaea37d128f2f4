import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';

import { PhotoCamera, QrScanner } from './camera';

jest.mock('expo-camera', () => ({
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = async () => ({ uri: 'file:///cache/Camera/photo.jpg' });
    render = () => null;
  },
}));

function renderPhotoCamera() {
  const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn() };
  render(<PhotoCamera {...props} />);
  return props;
}

it("resolves to the photo's URI", async () => {
  const { ref } = renderPhotoCamera();

  expect(await ref.current.takePhoto()).toBe('file:///cache/Camera/photo.jpg');
});

it.each([
  ['cameraReady', 'onReady'],
  ['mountError', 'onError'],
])("reports the camera's %s event to %s", (eventName, propName) => {
  const props = renderPhotoCamera();

  fireEvent(screen.UNSAFE_getByType(CameraView), eventName);

  expect(props[propName]).toHaveBeenCalledTimes(1);
});

it("reports a scanned QR code's text", () => {
  const onScan = jest.fn();
  render(<QrScanner onScan={onScan} />);

  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', {
    type: 'qr',
    data: 'ABCD2345',
  });

  expect(onScan).toHaveBeenCalledWith('ABCD2345');
});
