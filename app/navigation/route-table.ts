import type { ReactNode } from 'react';
import type { IconName } from '@/components/ui/icon';
import type { Routes, ScreenProps, TabRoutes } from '@/constants/routes';

/** Each route's URL under `/app`, and its screen. */
export type ScreenTable<Names extends keyof Routes> = {
  [Name in Names]: { path: string; component: (props: ScreenProps<Name>) => ReactNode };
};

export type TabTable<Names extends keyof TabRoutes> = {
  [Name in Names]: {
    path: string;
    component: (props: ScreenProps<Name>) => ReactNode;
    icon: IconName;
    selectedIcon: IconName;
    Badge?(): ReactNode;
  };
};

/** A table's entry, once its route's own types no longer matter. */
export interface Entry {
  path: string;
  component: (props: never) => ReactNode;
}

export interface Tab extends Entry {
  name: keyof TabRoutes;
  icon: IconName;
  selectedIcon: IconName;
  /** A count, shown by the icon. */
  Badge?(): ReactNode;
}
