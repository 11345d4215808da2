import type { MediaPurpose } from '@/domain/media';
import type { Role } from '@/domain/people/account';
import { coaches } from '../access';
import { seesChatImage } from '../chat/threads';
import { seesPostImage } from '../communities/queries';
import type { Db, Tables } from '../db/schema';

interface PurposeRules {
  uploaders: readonly Role[];
  /** Who may see the file once it is in use, besides whoever uploaded it. */
  mayRead(db: Db, readerId: string, media: Tables['media']): Promise<boolean>;
}

export const PURPOSE_RULES: Record<MediaPurpose, PurposeRules> = {
  chatImage: {
    uploaders: ['member', 'coach'],
    mayRead: (db, readerId, { id }) => seesChatImage(db, readerId, id),
  },
  exerciseVideo: { uploaders: ['coach', 'admin'], mayRead: async () => true },
  postImage: {
    uploaders: ['member', 'coach', 'admin'],
    mayRead: (db, readerId, { id }) => seesPostImage(db, readerId, id),
  },
  replay: { uploaders: ['coach'], mayRead: async () => true },
  progressPhoto: {
    uploaders: ['member'],
    mayRead: (db, readerId, { uploadedBy }) => coaches(db, readerId, uploadedBy ?? ''),
  },
};
