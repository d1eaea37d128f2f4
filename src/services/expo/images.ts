import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { ImageService, PickedImage, PickImageResult } from '../types';

const MAX_JPEG_BYTES = 1_000_000;

/** Tried in order. The first keeps the small QR on a bank slip readable. */
const COMPRESSION_STEPS = [
  { maxSide: 2000, quality: 0.85 },
  { maxSide: 1600, quality: 0.7 },
  { maxSide: 1200, quality: 0.6 },
  { maxSide: 800, quality: 0.5 },
];

type GetFileSize = (uri: string) => Promise<number>;

/** Releases the decoded bitmap at once: a camera photo takes about 50 MB of native memory. */
async function saveResizedJpeg(
  uri: string,
  maxSide: number,
  quality: number,
): Promise<PickedImage> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own width and height can be 0, or precede the EXIF rotation.
  const original = await context.renderAsync();
  const scale = Math.min(1, maxSide / Math.max(original.width, original.height));
  const resized = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
  const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  [context, original, resized].forEach(sharedObject => sharedObject.release());
  return { uri: jpeg.uri, width: jpeg.width, height: jpeg.height };
}

async function compressToJpeg(uri: string, getFileSize: GetFileSize): Promise<PickedImage> {
  for (const { maxSide, quality } of COMPRESSION_STEPS) {
    const jpeg = await saveResizedJpeg(uri, maxSide, quality);
    if ((await getFileSize(jpeg.uri)) <= MAX_JPEG_BYTES) {
      return jpeg;
    }
  }
  throw new Error(`The image exceeds ${MAX_JPEG_BYTES} bytes at the lowest quality.`);
}

export function createImageService(getFileSize: GetFileSize): ImageService {
  async function compressImage(uri: string): Promise<PickImageResult> {
    try {
      return { status: 'picked', image: await compressToJpeg(uri, getFileSize) };
    } catch {
      return { status: 'failed' };
    }
  }

  async function pickImage(): Promise<PickImageResult> {
    try {
      const { assets } = await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' });
      return assets?.[0] ? await compressImage(assets[0].uri) : { status: 'cancelled' };
    } catch {
      return { status: 'failed' };
    }
  }

  return { pickImage, compressImage };
}
