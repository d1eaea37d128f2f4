import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createJpeg } from '../../testing/factories.js';
import { normalizeImage } from './image.js';

describe('normalizeImage', () => {
  it('scales a large photo down to 2400 pixels', async () => {
    const image = await normalizeImage(await createJpeg({ width: 3000, height: 4000 }));

    expect(await sharp(image).metadata()).toMatchObject({ width: 1800, height: 2400 });
  });

  it('does not enlarge a small image', async () => {
    const image = await normalizeImage(await createJpeg({ width: 300, height: 400 }));

    expect(await sharp(image).metadata()).toMatchObject({ width: 300, height: 400 });
  });

  it('drops bytes appended to the image', async () => {
    const bytes = Buffer.concat([await createJpeg(), Buffer.from('appended text')]);

    expect((await normalizeImage(bytes)).includes('appended text')).toBe(false);
  });

  it('refuses a small file with too many pixels', async () => {
    const bytes = await createJpeg({ width: 5001, height: 5000 });

    await expect(normalizeImage(bytes)).rejects.toMatchObject({ code: 'image_too_many_pixels' });
  });

  it.each([
    ['an empty file', Buffer.alloc(0), 'image_not_jpeg'],
    ['text', Buffer.from('not an image'), 'image_not_jpeg'],
    ['a JPEG signature alone', Buffer.from([0xff, 0xd8, 0xff]), 'image_corrupt'],
  ])('refuses %s', async (_, bytes, code) => {
    await expect(normalizeImage(bytes)).rejects.toMatchObject({ code });
  });
});
