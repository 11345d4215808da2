import { z } from 'zod';
import {
  checkSize,
  MAX_PHOTO_MB,
  MAX_VIDEO_MB,
  MEDIA_PURPOSES,
  mediaLinkSchema,
  mediaSchema,
} from '@/domain/media';
import { refuse } from '@/domain/problem';
import type { Db, Tables } from '../db/schema';
import { route } from '../http/route';
import { startsAsPhoto } from './inspect-photo';
import { isLiveLink, LINK_MS, linkQuery, linkTo } from './links';
import { PURPOSE_RULES } from './purposes';
import { receiveFile } from './receive';
import { requireMediaRoom, storeUpload } from './uploads';

type MediaRow = Tables['media'];

const findMedia = (db: Db, key: string): Promise<MediaRow | undefined> =>
  db
    .selectFrom('media')
    .selectAll()
    .where('id', '=', key)
    .where('status', '!=', 'discarded')
    .executeTakeFirst();

/** Only these get links, since a link works for whoever holds it. */
const isOpenToAll = ({ purpose, status }: MediaRow): boolean =>
  (purpose === 'exerciseVideo' || purpose === 'replay') && status === 'attached';

async function mayRead(db: Db, media: MediaRow, readerId: string | undefined): Promise<boolean> {
  const { purpose, status, uploadedBy } = media;
  if (isOpenToAll(media)) return true;
  if (!readerId) return false;
  if (readerId === uploadedBy) return true;
  return status === 'attached' && PURPOSE_RULES[purpose].mayRead(db, readerId, media);
}

export const mediaRoutes = [
  route('POST /media', {
    summary: `Upload a photo (up to ${MAX_PHOTO_MB} MB) or a video (up to ${MAX_VIDEO_MB} MB), as the multipart field "file". It is private until attached`,
    access: 'signedIn',
    query: z.object({
      purpose: z
        .enum(MEDIA_PURPOSES)
        .optional()
        .describe('Without it, a photo may be put to any use, and a video is for an exercise.'),
    }),
    reply: mediaSchema,
    async handle({ services, caller, query, request, response, limit }) {
      await limit('upload', caller.id);
      const purpose = query.purpose ?? (caller.role === 'member' ? 'progressPhoto' : 'exerciseVideo');
      if (!PURPOSE_RULES[purpose].uploaders.includes(caller.role)) refuse('forbidden');
      await requireMediaRoom(services.db, caller);
      return storeUpload(services, { uploadedBy: caller.id, purpose }, async (path) => {
        await receiveFile(request, response, purpose, path);
        if (query.purpose || caller.role !== 'coach' || !(await startsAsPhoto(path))) return purpose;
        checkSize('chatImage', request.file?.size ?? 0);
        return 'chatImage';
      });
    },
  }),

  route('GET /media/:key/link', {
    summary:
      "A short-lived link to an exercise's video or a class's replay, for a player that sends no headers",
    access: 'signedIn',
    reply: mediaLinkSchema,
    async handle({ services, params }) {
      const media = await findMedia(services.db, params.key);
      return media && isOpenToAll(media) ? linkTo(media, services.now()) : refuse('notFound');
    },
  }),

  route('GET /media/:key', {
    summary: 'A file, or a Range of it. It needs either a token or a signed link',
    access: 'anyone',
    query: linkQuery,
    async handle({ services, caller, params, query, response }) {
      const media = await findMedia(services.db, params.key);
      const linked = media && isOpenToAll(media) && isLiveLink(media, query, services.now());
      if (!caller && !linked) refuse('unauthorized');
      if (!media || !(await mayRead(services.db, media, caller?.id))) refuse('notFound');
      await services.media.send(media.id, response, {
        'Content-Type': media.contentType,
        // A looping player would otherwise fetch the file on every turn.
        'Cache-Control': linked ? `private, max-age=${LINK_MS / 1000}` : 'no-store',
      });
    },
  }),
];
