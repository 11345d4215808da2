import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingScreen } from '@/components/ui/missing-screen';
import { Screen } from '@/components/ui/screen';
import { QueryState } from '@/components/ui/states';
import type { ScreenProps } from '@/constants/routes';
import { useAccount } from '@/context/account';
import { useSubject } from '@/context/subject';
import { draftOf } from '@/domain/training/building/draft';
import { lockedDays } from '@/domain/training/building/live';
import type { BuilderTarget } from '@/domain/training/building/packing';
import { useProfile, useRecords } from '@/hooks/use-history';
import { useSchedule } from '@/hooks/use-schedule';
import { useTemplates } from '@/hooks/use-server-data';
import { useToday } from '@/hooks/use-today';
import { MemberRecords } from '../members/member-records';
import { Builder } from './builder';
import { draftNameOf, type Source } from './source';

type Props = Pick<Source, 'target' | 'member'>;

const BLANK = draftOf();

function FromTemplate({ target, member }: Props): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const templates = useTemplates();
  // A draft outlives its template, which may have been deleted on another device.
  const [hasDraft] = useState(() => Boolean(store.redux.getState().drafts[draftNameOf(target)]));
  if (!templates.data) {
    return (
      <Screen centered>
        <QueryState query={templates}>{() => null}</QueryState>
      </Screen>
    );
  }

  const template = templates.data.find(({ id }) => id === target.templateId);
  if (!template) return hasDraft ? <Builder source={{ target, member, saved: BLANK }} /> : <MissingScreen />;
  const isCopy = Boolean(target.draftId) || !template.coachId;
  const title = isCopy ? t('builder.copyTitle', { title: template.title }) : template.title;
  const saved = draftOf({ ...template, title });
  return <Builder source={{ target, member, saved, ownTemplateId: isCopy ? undefined : template.id }} />;
}

function FromLivePlan({ target, member }: Props): ReactNode {
  const today = useToday();
  const scheduled = useSchedule().find(({ plan }) => plan.id === target.planId);
  if (!scheduled || scheduled.state === 'archived') return <MissingScreen />;
  const { plan, calendar, workouts } = scheduled;
  const saved = draftOf({ ...plan, workouts: workouts.map(({ workout }) => workout) });
  const live = { planId: plan.id, calendar, locks: lockedDays(scheduled, today) };
  return <Builder source={{ target, member, saved, live }} />;
}

function FromTarget(props: Props): ReactNode {
  if (props.target.planId) return <FromLivePlan {...props} />;
  return props.target.templateId ? (
    <FromTemplate {...props} />
  ) : (
    <Builder source={{ ...props, saved: BLANK }} />
  );
}

function ForMember({ target }: { target: BuilderTarget }): ReactNode {
  const { userId } = useSubject();
  const { name } = useProfile();
  const [intake] = useRecords('intake');
  return <FromTarget target={target} member={{ id: userId, name, intake }} />;
}

export function BuilderScreen({ route }: ScreenProps<'Builder'>): ReactNode {
  const { templateId, memberId, planId, draftId } = route.params ?? {};
  const target = { templateId, memberId, planId, draftId };
  const key = draftNameOf(target);
  if (!memberId) return <FromTarget key={key} target={target} />;
  return (
    <MemberRecords key={key} memberId={memberId}>
      {() => <ForMember target={target} />}
    </MemberRecords>
  );
}
