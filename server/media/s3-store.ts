import { mkdir, open, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  ListObjectsV2Command,
  NoSuchKey,
  PutObjectCommand,
  S3Client,
  S3ServiceException,
} from '@aws-sdk/client-s3';
import { DAY_MS } from '@/domain/calendar';
import { refuse } from '@/domain/problem';
import { unlessMissing } from '../files';
import type { MediaStore } from './store';

export interface S3Place {
  endpoint: string;
  bucket: string;
  region: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

// S3 serves one range. For any other request, the whole file is a correct answer.
const ONE_RANGE = /^bytes=(\d+-\d*|-\d+)$/;
// Each viewer of a video holds a connection, so the client's own limit of 50 would make the 51st wait.
const AGENT = { keepAlive: true, maxSockets: Infinity };

/** What a crash left here. The sweep job cannot be relied on for it, as it may run on another machine. */
async function removeAbandoned(folder: string): Promise<void> {
  for (const name of await readdir(folder)) {
    const facts = await stat(join(folder, name)).catch(unlessMissing);
    if (facts && facts.mtimeMs < Date.now() - DAY_MS) await rm(join(folder, name), { force: true });
  }
}

/** Files pass through the server, which checks who asks, so the bucket stays private. */
export function createS3Store({ bucket: Bucket, ...place }: S3Place, incomingFolder: string): MediaStore {
  const client = new S3Client({
    ...place,
    forcePathStyle: true,
    // The "auto" mode, which the machine's AWS settings could choose, asks a cloud's metadata service.
    defaultsMode: 'standard',
    // Not every S3 store knows the newer checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 5000, socketTimeout: 30_000, httpAgent: AGENT, httpsAgent: AGENT },
  });
  const removeLocal = (key: string): Promise<void> => rm(join(incomingFolder, key), { force: true });

  async function get(Key: string, Range?: string) {
    try {
      const object = await client.send(new GetObjectCommand({ Bucket, Key, Range }));
      return { ...object, Body: object.Body as Readable };
    } catch (error) {
      if (error instanceof NoSuchKey) return undefined;
      throw error;
    }
  }

  return {
    async incoming(key) {
      await mkdir(incomingFolder, { recursive: true, mode: 0o700 });
      await removeAbandoned(incomingFolder);
      return join(incomingFolder, key);
    },
    async keep(Key) {
      const file = await open(join(incomingFolder, Key));
      const ContentLength = (await file.stat()).size;
      const Body = file.createReadStream();
      try {
        await client.send(new PutObjectCommand({ Bucket, Key, Body, ContentLength }));
      } catch (error) {
        // Only now: a reply can come before the stream has ended, and ending it early leaks the connection.
        Body.destroy();
        throw error;
      }
      await removeLocal(Key);
    },
    read: async (key) => (await get(key))?.Body,
    async send(key, response, headers) {
      let object;
      try {
        object = await get(key, ONE_RANGE.exec(response.req.get('Range') ?? '')?.[0]);
      } catch (error) {
        if (!(error instanceof S3ServiceException) || error.$metadata.httpStatusCode !== 416) throw error;
        return void response.status(416).end();
      }
      const { Body, ContentLength, ContentRange } = object ?? refuse('notFound');
      response.set({ ...headers, 'Accept-Ranges': 'bytes', 'Content-Length': ContentLength });
      if (ContentRange) response.status(206).set('Content-Range', ContentRange);
      if (response.req.method === 'HEAD') {
        Body.destroy();
        return void response.end();
      }
      response.flushHeaders();
      // A player hangs up whenever it seeks. If it is the store that fails, the player asks again.
      await pipeline(Body, response).catch(() => undefined);
    },
    async remove(Key) {
      await removeLocal(Key);
      await client.send(new DeleteObjectCommand({ Bucket, Key }));
    },
    async isEmpty() {
      const { Contents = [] } = await client.send(new ListObjectsV2Command({ Bucket, MaxKeys: 1 }));
      return Contents.length === 0;
    },
  };
}
