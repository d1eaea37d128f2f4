import sharp from 'sharp';
import { ApiError } from '../http/api-error.js';

/** The `upload` option of every route that takes an image. */
export const IMAGE_UPLOAD = { maxBytes: 1024 * 1024 };

const MAX_PIXEL_COUNT = 25_000_000;
const MAX_STORED_SIDE = 2400;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

// Each image is decoded once, and one thread an image leaves the other cores to requests.
sharp.cache(false);
sharp.concurrency(1);

function rejectCorruptImage(): never {
  throw new ApiError('image_corrupt', 'file is a truncated or corrupt JPEG');
}

/** Checks that `bytes` is a whole JPEG, and returns it upright and without metadata. */
export async function normalizeImage(bytes: Buffer): Promise<Buffer> {
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ApiError('image_not_jpeg', 'file does not start with the JPEG signature');
  }
  const image = sharp(bytes, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(rejectCorruptImage);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      'image_too_many_pixels',
      `file is ${width}x${height}, over the limit of ${MAX_PIXEL_COUNT} pixels`,
    );
  }
  return image
    .autoOrient()
    .resize(MAX_STORED_SIDE, MAX_STORED_SIDE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(rejectCorruptImage);
}
