import type { CommunityRoutes } from '@/constants/routes';
import type { ScreenTable } from '../../navigation/route-table';
import { CommunityScreen } from './community-screen';
import { PostScreen } from './post-screen';

/** Every role has these. */
export const COMMUNITY_SCREENS: ScreenTable<keyof CommunityRoutes> = {
  Community: { path: 'communities/:communityId', component: CommunityScreen },
  Post: { path: 'posts/:postId', component: PostScreen },
};
