import { basename, dirname } from 'node:path';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { diskStorage, MulterError } from 'multer';
import { checkSize, maxBytesOf, type MediaPurpose } from '@/domain/media';
import { refuse } from '@/domain/problem';

// Room for the multipart headers and a few short fields.
export const ENVELOPE_BYTES = 16_384;

/** Streams the multipart field `file` to `path`. */
export async function receiveFile(
  request: Request,
  response: Response,
  purpose: MediaPurpose,
  path: string,
): Promise<void> {
  checkSize(purpose, Number(request.get('Content-Length') ?? 0) - ENVELOPE_BYTES);
  const parser = multer({
    storage: diskStorage({
      destination: dirname(path),
      filename: (_request, _file, name) => name(null, basename(path)),
    }),
    limits: { fileSize: maxBytesOf(purpose), files: 1, fields: 8, fieldSize: 1024 },
  }).single('file');
  try {
    await promisify(parser)(request, response);
  } catch (error) {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') checkSize(purpose, Infinity);
    // A disk that cannot be written to is our fault. A broken form or a dropped connection is not.
    if (error instanceof Error && 'syscall' in error) throw error;
    refuse('invalid', 'file');
  }
  if (!request.file) refuse('required', 'file');
}
