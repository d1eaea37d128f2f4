import NetInfo from '@react-native-community/netinfo';
import { File } from 'expo-file-system';
import * as Location from 'expo-location';

import { location } from './location';
import { createNetworkService } from './network';
import { uploads } from './uploads';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(), UploadType: { MULTIPART: 1 } }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

afterEach(() => jest.useRealTimers());

describe('network', () => {
  it("probes the server's health check", () => {
    createNetworkService('https://api.test');

    expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityUrl).toBe(
      'https://api.test/health',
    );
  });

  it('stays offline while the next probe runs', () => {
    const network = createNetworkService('https://api.test');
    const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

    emitState({ isConnected: true, isInternetReachable: false });
    emitState({ isConnected: true, isInternetReachable: null });

    expect(network.isOnline()).toBe(false);
  });
});

describe('location', () => {
  it('reports a refused permission', async () => {
    jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted: false });

    expect(await location.getCurrentPosition()).toEqual({ status: 'denied' });
  });

  it.each([
    [20, { status: 'located', lat: 13.7, lng: 100.5 }],
    [2000, { status: 'imprecise' }],
  ])('maps a position with an uncertainty of %d m', async (accuracy, expectedResult) => {
    jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted: true });
    jest
      .mocked(Location.getCurrentPositionAsync)
      .mockResolvedValue({ coords: { latitude: 13.7, longitude: 100.5, accuracy } });

    expect(await location.getCurrentPosition()).toEqual(expectedResult);
  });

  it('times out when no position arrives', async () => {
    jest.useFakeTimers();
    jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted: true });
    jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => undefined));

    const result = location.getCurrentPosition();
    await jest.advanceTimersByTimeAsync(20_000);

    expect(await result).toEqual({ status: 'unavailable' });
  });
});

describe('uploads', () => {
  it('sends a foreground multipart request with a JPEG part named file', async () => {
    const upload = jest.fn();
    jest.mocked(File).mockImplementation(() => ({ upload }));

    await uploads.uploadFile({ url: 'https://api.test/slips', fields: { id: 'slip-1' } });

    expect(upload).toHaveBeenCalledWith(
      'https://api.test/slips',
      expect.objectContaining({
        uploadType: 1,
        fieldName: 'file',
        mimeType: 'image/jpeg',
        parameters: { id: 'slip-1' },
        sessionType: 'foreground',
      }),
    );
  });
});
