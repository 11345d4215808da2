import { HEARTBEAT_MS, roomSchema } from '@/domain/meetings/room';
import { route } from '../http/route';
import { attend, endRoom, readRoom, stepOut } from './presence';

export const roomRoutes = [
  route('GET /rooms/:roomId', {
    summary: "A session's or a class's room, and who is in it",
    access: 'signedIn',
    reply: roomSchema,
    handle: ({ services, caller, params }) => readRoom(services.db, caller, params.roomId, services.now()),
  }),

  route('PUT /rooms/:roomId/presence', {
    summary: `Join a room. Repeat it every ${HEARTBEAT_MS / 1000} seconds to stay`,
    access: 'signedIn',
    handle: ({ services, caller, params }) => services.transact((tx) => attend(tx, caller, params.roomId)),
  }),

  route('DELETE /rooms/:roomId/presence', {
    summary: 'Step out of a room, which frees the seat and ends nothing',
    access: 'signedIn',
    handle: ({ services, caller, params }) => services.transact((tx) => stepOut(tx, caller, params.roomId)),
  }),

  route('POST /rooms/:roomId/end', {
    summary: 'Hang up a session that both have joined, or as its host end a class',
    access: 'signedIn',
    handle: ({ services, caller, params }) => services.transact((tx) => endRoom(tx, caller, params.roomId)),
  }),
];
