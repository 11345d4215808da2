import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { MINUTE_MS } from '@/domain/calendar';
import { mediaKeyOf } from '@/domain/media';
import { keyedId } from '@/domain/records/admit';
import { RECORDS } from '@/domain/records/registry';
import { tableNames } from '@/server/backup/tables';
import { builtInExercises } from '@/server/catalogue/exercises';
import { ROUTES } from '@/server/routes';
import { busyMember } from '../footprint';
import { addClass, openSlot } from '../meetings';
import { SAMPLES } from '../samples';
import { startServer } from '../server';
import { film, NEW_EXERCISE } from '../videos';
import { diceFor } from './dice';
import { valueMaker } from './values';

/** The tables that a field's ids come from, where its name does not say. */
const TABLES = {
  key: /^media$/,
  imageKey: /^media$/,
  storageKey: /^media$/,
  roomId: /^(session|liveClass)$/,
  startMeasurementId: /^measurement$/,
};

/** A server on which every feature has been used, and the means to make values that refer to what it holds. */
export async function fuzzWorld(seed) {
  const server = await startServer({ env: { RATE_LIMIT_SCALE: '1000' } });
  const people = await busyMember(server);
  const { coach, member, neighbour, rows } = people;
  await openSlot(server, coach, 600);
  const ownExercise = await coach.post('/exercises', NEW_EXERCISE);
  const { videoUrl } = await film(server, coach, ownExercise.id);
  const laterClass = await addClass(server, coach, { inMinutes: 900 });
  const pastClass = await addClass(server, coach, { inMinutes: 700 });
  const ended = { start: server.now() - 90 * MINUTE_MS, end: server.now() - 60 * MINUTE_MS };
  await server.db.updateTable('liveClass').set(ended).where('id', '=', pastClass.id).execute();
  /** For these routes, an id taken at random is nearly always refused. */
  const hardToFind = {
    'GET /media/:key/link': { key: mediaKeyOf(videoUrl) },
    'PUT /classes/:classId': { classId: laterClass.id },
    'PUT /classes/:classId/replay': { classId: pastClass.id },
    'PUT /exercises/:exerciseId': { exerciseId: ownExercise.id },
    'PUT /admin/badges/:badgeId': { badgeId: randomUUID() },
  };
  const spare = await server.coach();
  const dice = diceFor(seed);
  // An admin's changes go to spare people, so that the others stay signed in and keep their coach.
  const chosen = {
    staffId: [spare.id],
    memberId: [neighbour.id],
    memberIds: [member.id, neighbour.id],
    coachId: [coach.id, spare.id],
    expertId: [coach.id],
    exerciseId: [
      ownExercise.id,
      ...builtInExercises.filter((_, index) => index % 25 === 0).map(({ id }) => id),
    ],
  };
  const ids = new Map();

  async function learnIds() {
    for (const table of await tableNames(server.db)) {
      const found = await server.db.selectFrom(table).selectAll().limit(40).execute();
      if (found[0]?.id)
        ids.set(
          table,
          found.map(({ id }) => id),
        );
    }
  }
  await learnIds();

  function idFor(name) {
    const tables = TABLES[name] ?? new RegExp(`${name.replace(/Ids?$/, '')}$`, 'i');
    const fitting = chosen[name] ?? [...ids].flatMap(([table, held]) => (tables.test(table) ? held : []));
    if (fitting.length > 0 && dice.chance(85)) return dice.pick(fitting);
    return dice.chance(70) ? randomUUID() : dice.pick(Object.values(rows)).id;
  }
  const values = valueMaker(dice, idFor);

  /** A write of `type`: either its sample with a few fields changed, or made wholly from its schema. */
  function writeOf(type) {
    const made = values.valid(RECORDS[type].schema);
    const few = Object.entries(made).filter(() => dice.chance(30));
    const sample = SAMPLES[type](Object.fromEntries(Object.values(rows).map((row) => [row.type, row.id])));
    const value = dice.chance(50) ? made : { ...sample, ...Object.fromEntries(few) };
    const id = keyedId(type, member.id, value) ?? (dice.chance(30) ? rows[type].id : randomUUID());
    return { type, id, value: dice.chance(3) ? null : values.maybeSpoil(value) };
  }

  /** Fails, showing what was sent, unless the reply is a success or a refusal in our own shape. */
  function expectSound({ status, body }, sent) {
    const isSound = status < 400 || (status < 500 && typeof body.error?.message === 'string');
    if (!isSound || server.errors.length > 0)
      expect.fail(`${status} ${server.errors.splice(0).join()}\nafter ${JSON.stringify(sent)}`);
  }

  /** What was accepted must not break a job, or anything that she or her coach reads. */
  async function expectReadable() {
    await server.settle();
    for (const { method, path } of ROUTES) {
      const filled = path.replace(':id', member.id);
      if (method !== 'GET' || filled.includes(':') || path === '/openapi.json') continue;
      for (const reader of [member, coach]) expectSound(await reader.call(method, filled), filled);
    }
  }

  return {
    server,
    ...people,
    dice,
    values,
    idFor,
    hardToFind,
    learnIds,
    writeOf,
    expectSound,
    expectReadable,
  };
}
