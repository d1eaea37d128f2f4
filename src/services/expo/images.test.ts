import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { createImageService } from './images';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** The saved file's URI is its format and width. */
function mockPickedImage(width: number, height: number) {
  const result = { canceled: false, assets: [{ uri: 'file:///photo.heic', width: 0, height: 0 }] };
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(result);
  jest.mocked(ImageManipulator.manipulate).mockImplementation(() => {
    let size = { width, height };
    return {
      release: jest.fn(),
      resize(target) {
        size = { width: target.width, height: Math.round((target.width * height) / width) };
        return this;
      },
      renderAsync: async () => ({
        ...size,
        release: jest.fn(),
        saveAsync: async ({ format }) => ({ ...size, uri: `${format}:${size.width}` }),
      }),
    };
  });
}

it('converts a large photo to the largest JPEG within 1 MB', async () => {
  mockPickedImage(3000, 4000);
  const images = createImageService(async uri => (uri === 'jpeg:1500' ? 1_000_001 : 1_000_000));

  const result = await images.pickImage();

  expect(result.image).toEqual({ uri: 'jpeg:1200', width: 1200, height: 1600 });
});

it('converts a small screenshot without enlarging it', async () => {
  mockPickedImage(750, 1334);

  const result = await createImageService(async () => 90_000).pickImage();

  expect(result.image).toEqual({ uri: 'jpeg:750', width: 750, height: 1334 });
});

it('reports an image that stays too large', async () => {
  mockPickedImage(3000, 4000);

  const result = await createImageService(async () => 2_000_000).pickImage();

  expect(result).toEqual({ status: 'failed' });
});

it('reports a closed picker', async () => {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await createImageService(jest.fn()).pickImage()).toEqual({ status: 'cancelled' });
});

it('converts a camera photo as it does a picked one', async () => {
  mockPickedImage(3000, 4000);

  const result = await createImageService(async () => 900_000).compressImage('file:///camera.jpg');

  expect(result.image).toEqual({ uri: 'jpeg:1500', width: 1500, height: 2000 });
});
