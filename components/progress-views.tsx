import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeGrid } from './badges/badge-grid';
import { BodyPanel } from './body/body-panel';
import { GoalPanel } from './goals/goal-panel';
import { TrainingPanel } from './training/training-panel';
import { Segmented } from './ui/segmented';

/** The same four views serve the member and her coach. Those that are lists scroll by themselves. */
export const PROGRESS_VIEWS = {
  goals: { Panel: GoalPanel, isList: false },
  body: { Panel: BodyPanel, isList: true },
  training: { Panel: TrainingPanel, isList: true },
  badges: { Panel: BadgeGrid, isList: true },
};
export type ProgressView = keyof typeof PROGRESS_VIEWS;

export function ProgressSwitch({
  view,
  onChange,
  quiet,
}: {
  view: ProgressView;
  onChange(view: ProgressView): void;
  quiet?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const options = (Object.keys(PROGRESS_VIEWS) as ProgressView[]).map((value) => ({
    value,
    title: t(`${value}.tab`),
  }));
  return (
    <Segmented quiet={quiet} label={t('tabs.Progress')} options={options} value={view} onChange={onChange} />
  );
}
