import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { ApiError } from './api-error.js';

/** Reads the multipart `file` part into memory and its text fields into `request.body`. */
export async function readUpload(
  request: Request,
  response: Response,
  maxBytes: number,
): Promise<Buffer> {
  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 16_384 };
  try {
    await promisify(multer({ limits }).single('file'))(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new ApiError('file_too_large', `file exceeds ${maxBytes} bytes`, {
        details: { maxBytes },
      });
    }
    throw new ApiError('malformed_request', 'The body must be multipart with one "file" part');
  }
  if (!request.file) throw new ApiError('file_missing', 'The multipart body has no "file" part');
  return request.file.buffer;
}
