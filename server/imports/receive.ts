import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { z } from 'zod';
import { checkFileSize, fileAnswersSchema, MAX_FILE_MB } from '@/domain/imports/files';
import { MEGABYTE } from '@/domain/media';
import { parse, refuse } from '@/domain/problem';
import { ENVELOPE_BYTES } from '../media/receive';

const optionsSchema = fileAnswersSchema.extend({ preview: z.stringbool().optional() });

const parser = multer({
  limits: { fileSize: MAX_FILE_MB * MEGABYTE, files: 1, fields: 8, fieldSize: 1024 },
}).single('file');

export async function receiveImport(
  request: Request,
  response: Response,
): Promise<{ bytes: Buffer; options: z.output<typeof optionsSchema> }> {
  checkFileSize(Number(request.get('Content-Length') ?? 0) - ENVELOPE_BYTES);
  try {
    await promisify(parser)(request, response);
  } catch (error) {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') checkFileSize(Infinity);
    refuse('invalid', 'file');
  }
  if (!request.file) refuse('required', 'file');
  // The query counts too, so that `?preview=true` can never import for real.
  return { bytes: request.file.buffer, options: parse(optionsSchema, { ...request.query, ...request.body }) };
}
