export const fileErrors = {
  file_missing: 400,
  file_too_large: 413,
  image_not_jpeg: 415,
  image_corrupt: 400,
  image_too_many_pixels: 400,
} as const;
