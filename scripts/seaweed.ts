import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { freePorts } from './ports';
import { findOnPath } from './programs';
import { retry } from './retry';
import { run } from './run';

const INSTALLED = resolve('.cache/seaweedfs');
const PARTS = ['master', 'volume', 'filer', 's3'];

export const NO_SEAWEED =
  "They need SeaweedFS's `weed` on the PATH, or micromamba to install it from conda-forge.";

export type S3Settings = Record<'S3_ENDPOINT' | 'S3_ACCESS_KEY_ID' | 'S3_SECRET_ACCESS_KEY', string>;

export interface Seaweed {
  settings: S3Settings;
  kill(): Promise<void>;
  start(): Promise<void>;
}

/** Installs it if need be, and if micromamba is there to do it. */
export async function findSeaweed(): Promise<string | undefined> {
  const weed = findOnPath('weed') ?? join(INSTALLED, 'bin/weed');
  if (existsSync(weed)) return weed;
  if (!findOnPath('micromamba')) return undefined;
  console.log('Installing SeaweedFS from conda-forge…');
  await run('micromamba', [
    'create',
    '-qy',
    '-p',
    INSTALLED,
    '--override-channels',
    '-c',
    'conda-forge',
    'seaweedfs',
  ]);
  return weed;
}

/** Makes an empty bucket, proves that it takes a file, and gives the server's settings for it. */
export async function newBucket(settings: S3Settings): Promise<S3Settings & { S3_BUCKET: string }> {
  const { CreateBucketCommand, DeleteObjectCommand, PutObjectCommand, S3Client } =
    await import('@aws-sdk/client-s3');
  const client = new S3Client({
    endpoint: settings.S3_ENDPOINT,
    credentials: { accessKeyId: settings.S3_ACCESS_KEY_ID, secretAccessKey: settings.S3_SECRET_ACCESS_KEY },
    region: 'us-east-1',
    forcePathStyle: true,
    defaultsMode: 'standard',
  });
  const Bucket = randomUUID();
  try {
    await client.send(new CreateBucketCommand({ Bucket }));
    await client.send(new PutObjectCommand({ Bucket, Key: 'probe', Body: 'probe' }));
    await client.send(new DeleteObjectCommand({ Bucket, Key: 'probe' }));
  } finally {
    client.destroy();
  }
  return { ...settings, S3_BUCKET: Bucket };
}

/** Runs `work` beside a throwaway S3 store on loopback. */
export async function withSeaweed(work: (seaweed: Seaweed) => Promise<void>): Promise<void> {
  const weed = await findSeaweed();
  if (!weed) throw new Error(`These tests cannot run. ${NO_SEAWEED}`);
  const folder = mkdtempSync(join(tmpdir(), 'coaching-s3-'));
  const ports = await freePorts(2 * PARTS.length);
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = {
    name: 'test',
    credentials: [{ accessKey, secretKey }],
    actions: ['Admin', 'Read', 'Write'],
  };
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));
  const flags = [
    ...[
      '-dir=.',
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-master.telemetry=false',
      '-master.electionTimeout=1s',
    ],
    // Each bucket takes several volumes.
    ...['-volume.max=1000', '-master.volumeSizeLimitMB=64', '-volume.minFreeSpace=0'],
    ...['-s3', '-s3.config=s3.json', '-s3.ip.bind=127.0.0.1', '-s3.port.iceberg=0'],
    ...['filer', 's3'].map((part) => `-${part}.localSocket=${join(folder, part)}.sock`),
    ...PARTS.flatMap((part, index) => [
      `-${part}.port=${ports[index]}`,
      `-${part}.port.grpc=${ports[index + PARTS.length]}`,
    ]),
  ];

  const seaweed: Seaweed = {
    settings: {
      S3_ENDPOINT: `http://127.0.0.1:${ports[PARTS.indexOf('s3')]}`,
      S3_ACCESS_KEY_ID: accessKey,
      S3_SECRET_ACCESS_KEY: secretKey,
    },
    kill: async () => undefined,
    async start() {
      const child = spawn(weed, ['server', ...flags], {
        cwd: folder,
        env: { NODE_ENV: 'test' },
        stdio: 'ignore',
      });
      const exited = once(child, 'exit');
      seaweed.kill = async () => {
        child.kill('SIGKILL');
        await exited;
      };
      await retry(() => newBucket(seaweed.settings));
    },
  };
  try {
    await seaweed.start();
    await work(seaweed);
  } finally {
    await seaweed.kill();
    rmSync(folder, { recursive: true, force: true });
  }
}
