import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';

import { QrScanner } from './camera';

jest.mock('expo-camera', () => ({ CameraView: () => null }));

it("reports a scanned QR code's text", () => {
  const onScan = jest.fn();
  render(<QrScanner onScan={onScan} />);

  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', {
    type: 'qr',
    data: 'ABCD2345',
  });

  expect(onScan).toHaveBeenCalledWith('ABCD2345');
});
