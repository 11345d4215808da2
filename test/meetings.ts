import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import { ONBOARDING } from './client';

export const CLASS = { title: 'Chair yoga', capacity: 2 };

/** Half an hour that starts so many minutes from now, on an expert's wall clock. */
export function timing(server, inMinutes = 5) {
  const start = DateTime.fromMillis(server.now() + inMinutes * 60_000, { zone: ONBOARDING.timeZone });
  return { date: start.toISODate(), time: start.toFormat('HH:mm'), durationMin: 30 };
}

export const openSlot = async (server, coach, inMinutes) =>
  (await coach.post('/slots', timing(server, inMinutes))).items[0];

export const book = async (server, member, coach, inMinutes) =>
  member.post('/sessions', { slotId: (await openSlot(server, coach, inMinutes)).id });

export const addClass = (server, host, { inMinutes, ...fields } = {}) =>
  host.put(`/classes/${randomUUID()}`, { ...CLASS, ...timing(server, inMinutes), ...fields });

/** The code of a reply's refusal, or "ok". */
export const outcome = async (reply) => (await reply).body.error?.code ?? 'ok';

export const join = (person, { roomId }) => outcome(person.call('PUT', `/rooms/${roomId}/presence`));
export const leave = (person, { roomId }) => person.ok('DELETE', `/rooms/${roomId}/presence`);
export const hangUp = (person, { roomId }) => outcome(person.call('POST', `/rooms/${roomId}/end`));
export const namesIn = async (person, { roomId }) =>
  (await person.get(`/rooms/${roomId}`)).people.map(({ name }) => name);

/** Gives the file's key. */
export async function uploadFor(purpose, server, person, bytes) {
  const body = new FormData();
  body.append('file', new Blob([bytes]), 'file');
  const headers = { Authorization: `Bearer ${person.accessToken}` };
  const response = await fetch(`${server.url}/media?purpose=${purpose}`, { method: 'POST', headers, body });
  return (await response.json()).key;
}
