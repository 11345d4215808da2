import type { ReportReason } from '@/domain/community';
import type { Flag } from './schema';

interface Written {
  id: string;
  authorId: string;
  body: string;
  createdAt: number;
}

export interface CommunityTables {
  community: { id: string; name: string; description: string; createdAt: number };
  membership: { communityId: string; userId: string };
  post: Written & { communityId: string; imageKey: string | null; hidden: Flag };
  postComment: Written & { postId: string };
  postLike: { postId: string; userId: string };
  /** A reviewed report no longer counts, but stays so that the same person cannot report the post again. */
  report: { postId: string; reporterId: string; reason: ReportReason; reviewed: Flag };
}
