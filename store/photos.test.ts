import { expect, onTestFinished, test, vi } from 'vitest';
import { DAY_MS } from '@/domain/calendar';
import { NETWORKS, openDevice } from '@/test/device';
import { locatedPhoto } from '@/test/photos';
import { eventually, startServer, TODAY } from '@/test/server';
import { queuedPhotos } from './photo-queue';
import { openPhotos } from './photos';

vi.mock('@/services/ids', () => ({ newId: () => crypto.randomUUID() }));

const FRONT = { date: TODAY, pose: 'front' };

async function setUp() {
  const server = await startServer();
  const device = await openDevice(server, await server.member());
  await device.sync();
  const sources = { photo: await locatedPhoto(), notes: 'Not a picture' };
  const kept = new Map();
  const files = {
    adopt: async (id, uri) => void kept.set(id, { uri, file: new Blob([sources[uri]]) }),
    open: async (id) => kept.get(id),
    removeWhere: async (unwanted) => [...kept.keys()].filter(unwanted).forEach((id) => kept.delete(id)),
  };
  const photos = openPhotos(device.store, files, device.api);
  onTestFinished(() => photos.close({ wipe: true }));
  return { server, device, photos, confirmed: () => Object.values(device.state().rows.progressPhoto) };
}

test('a refused photo waits with its reason, and the next one goes', async () => {
  const { device, photos, confirmed } = await setUp();
  await photos.add(FRONT, 'notes');
  await photos.add(FRONT, 'photo');
  await eventually(() => expect(confirmed()).toHaveLength(1));
  expect(queuedPhotos(device.state().drafts)).toMatchObject([{ problem: { code: 'notAPhoto' } }]);
});

test('an upload that expired before its record arrived is sent again', async () => {
  const { server, device, photos, confirmed } = await setUp();
  device.network = (carry, body) => (body?.writes ? NETWORKS.down() : carry());
  await photos.add(FRONT, 'photo');
  await eventually(() => expect(device.pending()).toHaveLength(1));
  const [{ value: expired }] = device.pending();
  server.advance(DAY_MS);
  await server.settle();

  await device.syncOver(NETWORKS.up);
  await eventually(() => expect(confirmed()).toHaveLength(1));
  expect(confirmed()[0].value.storageKey).not.toBe(expired.storageKey);
  expect(device.rejected()).toEqual([]);
});
