import type { LibraryRoutes } from '@/constants/routes';
import type { ScreenTable, TabTable } from '../../navigation/route-table';
import { ExercisesScreen, StaffExerciseScreen } from './exercises-screen';

export const libraryTab: TabTable<'Exercises'> = {
  Exercises: {
    path: 'exercises',
    component: ExercisesScreen,
    icon: 'barbell-outline',
    selectedIcon: 'barbell',
  },
};

export const libraryScreens: ScreenTable<keyof LibraryRoutes> = {
  Exercise: { path: 'exercises/:exerciseId', component: StaffExerciseScreen },
};
