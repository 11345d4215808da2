import { useState, type ReactNode } from 'react';
import type { OnboardingRoutes } from '@/constants/routes';
import { AppStack } from '../../navigation/app-stack';
import type { ScreenTable } from '../../navigation/route-table';
import { AboutStep } from './about-step';
import { GoalStep } from './goal-step';
import { PermissionsStep } from './permissions-step';
import { UnitsStep } from './units-step';
import { TypingContext, type Typing } from './use-step-form';

const STEPS: ScreenTable<keyof OnboardingRoutes> = {
  ChooseUnits: { path: 'start', component: UnitsStep },
  AboutYou: { path: 'start/about', component: AboutStep },
  YourGoal: { path: 'start/goal', component: GoalStep },
  Permissions: { path: 'start/permissions', component: PermissionsStep },
};

export function OnboardingNavigator(): ReactNode {
  const [typing] = useState((): Typing => new Map());
  return (
    <TypingContext value={typing}>
      <AppStack screens={STEPS} />
    </TypingContext>
  );
}
