import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PROGRESS_VIEWS, ProgressSwitch, type ProgressView } from '@/components/progress-views';
import { HistoryList } from '@/components/training/history-list';
import { PlanList } from '@/components/training/plan-list';
import { WeekView } from '@/components/training/week-view';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Segmented } from '@/components/ui/segmented';
import { EmptyState } from '@/components/ui/states';
import { Hint } from '@/components/ui/text';
import type { CoachRoutes, ScreenProps } from '@/constants/routes';
import { useProfile, useRecords, useUnits } from '@/hooks/use-history';
import { useIsWide } from '@/hooks/use-is-wide';
import { formatAmount } from '@/locales/amounts';
import { facts } from '@/locales/prescription';
import { HealthFlagNotice, IntakeAnswers } from './intake-answers';
import { MemberMeals } from './member-meals';
import { MemberRecords } from './member-records';
import { PainNotice } from './pain-notice';

const VIEWS = ['plans', 'week', 'history', 'meals', 'progress'] as const;

function MemberViews({
  wanted,
  untilDailyLogs,
}: {
  wanted: string | undefined;
  untilDailyLogs: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: memberId, name, birthYear, sex, heightCm } = useProfile();
  const units = useUnits();
  const isWide = useIsWide();
  const [intake] = useRecords('intake');
  const inProgress = (Object.keys(PROGRESS_VIEWS) as ProgressView[]).find((each) => each === wanted);
  const view = inProgress ? 'progress' : (VIEWS.find((each) => each === wanted) ?? 'plans');
  const progressView = inProgress ?? 'goals';
  // In the URL, so that it stays as she goes down her list of members.
  const setView = (next: string): void => navigation.dispatch(CommonActions.setParams({ view: next }));
  const { Panel, isList } = PROGRESS_VIEWS[progressView];
  const about = facts(
    birthYear !== null && t('coach.born', { year: birthYear }),
    sex !== 'undisclosed' && t(`onboarding.about.${sex}`),
    heightCm !== null && formatAmount(heightCm, 'height', units),
  );
  const noPlan = (
    <Card>
      <EmptyState icon="clipboard-outline" title={t('coach.noPlan')} text={t('coach.noPlanText')} />
    </Card>
  );

  return (
    <Screen
      title={name}
      subtitle={isWide ? about : undefined}
      scrolls={view !== 'history' && !(view === 'progress' && isList)}
      scrollKey={view + progressView}
      actions={
        <>
          <IconButton
            outlined
            icon="chatbubble-outline"
            label={t('chat.messageMember', { name })}
            onPress={() => navigation.navigate('Thread', { memberId }, { pop: true })}
          />
          <Button
            compact
            title={t(isWide ? 'coach.assignPlan' : 'coach.assign')}
            label={t('coach.assignPlan')}
            onPress={() => navigation.navigate('Assign', { memberId })}
          />
        </>
      }
      pinned={
        <>
          <Segmented
            label={name}
            options={VIEWS.map((value) => ({ value, title: t(`coach.view.${value}`) }))}
            value={view}
            onChange={setView}
          />
          {view === 'progress' && <ProgressSwitch quiet view={progressView} onChange={setView} />}
        </>
      }
    >
      {view === 'plans' && (
        <>
          {!isWide && about !== '' && <Hint>{about}</Hint>}
          <PainNotice />
          <HealthFlagNotice intake={intake} />
          <PlanList whenNone={noPlan} />
          <Section title={t('coach.answers')}>
            <IntakeAnswers intake={intake} />
          </Section>
        </>
      )}
      {view === 'week' && <WeekView />}
      {view === 'history' && <HistoryList />}
      {view === 'meals' && (untilDailyLogs ?? <MemberMeals />)}
      {view === 'progress' && (untilDailyLogs ?? <Panel />)}
    </Screen>
  );
}

export function MemberPage({ memberId, view }: CoachRoutes['Member']): ReactNode {
  return (
    <MemberRecords memberId={memberId}>
      {(untilDailyLogs) => <MemberViews wanted={view} untilDailyLogs={untilDailyLogs} />}
    </MemberRecords>
  );
}

export function MemberScreen({ route }: ScreenProps<'Member'>): ReactNode {
  return <MemberPage {...route.params} />;
}
