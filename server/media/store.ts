import { join } from 'node:path';
import type { Readable } from 'node:stream';
import type { Response } from 'express';
import type { Settings } from '../settings';
import { createDiskStore } from './disk-store';

/** Where uploads are kept. It knows nothing of who may see them. */
export interface MediaStore {
  /** A local path at which an upload can wait while it is checked. */
  incoming(key: string): Promise<string>;
  /** Takes in the file at `incoming(key)`. */
  keep(key: string): Promise<void>;
  /** The whole file, or undefined if there is none. */
  read(key: string): Promise<Readable | undefined>;
  /** Answers a request with the file, or with the range of it that was asked for. A failure gets none of `headers`. */
  send(key: string, response: Response, headers: Record<string, string>): Promise<void>;
  /** Removes the file wherever it has got to, if it exists. */
  remove(key: string): Promise<void>;
  /** Whether it has kept no file. */
  isEmpty(): Promise<boolean>;
}

export async function openMediaStore(settings: Settings): Promise<MediaStore> {
  const { S3_ENDPOINT: endpoint, S3_BUCKET: bucket, S3_REGION: region } = settings;
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = settings;
  if (!endpoint || !bucket || !accessKeyId || !secretAccessKey)
    return createDiskStore(join(settings.DATA_DIR, 'media'));
  const { createS3Store } = await import('./s3-store');
  const credentials = { accessKeyId, secretAccessKey };
  return createS3Store({ endpoint, bucket, region, credentials }, join(settings.DATA_DIR, 'incoming'));
}
