// One lazy chunk for both: Metro would load up front whatever two chunks share.
export { AdminNavigator } from './admin/admin-navigator';
export { CoachNavigator } from './coach/coach-navigator';
