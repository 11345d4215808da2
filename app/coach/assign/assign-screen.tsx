import type { ReactNode } from 'react';
import { MissingScreen } from '@/components/ui/missing-screen';
import { Screen } from '@/components/ui/screen';
import { QueryState } from '@/components/ui/states';
import type { ScreenProps } from '@/constants/routes';
import { useTemplates } from '@/hooks/use-server-data';
import { NoMembers } from '../members/no-members';
import { useRoster } from '../members/roster';
import { ChoosePlan } from './choose-plan';
import { ReviewAssignment } from './review-assignment';

export function AssignScreen({ route }: ScreenProps<'Assign'>): ReactNode {
  const roster = useRoster();
  const templates = useTemplates();
  if (!roster.data || !templates.data) {
    return (
      <Screen centered>
        <QueryState<unknown> query={roster.data ? templates : roster}>{() => null}</QueryState>
      </Screen>
    );
  }

  const { memberId, templateId } = route.params ?? {};
  const member = roster.data.find(({ id }) => id === memberId);
  const template = templates.data.find(({ id }) => id === templateId);
  if (template && roster.data.length === 0) {
    return (
      <Screen centered title={template.title}>
        <NoMembers />
      </Screen>
    );
  }
  if (template && (member || !memberId))
    return <ReviewAssignment template={template} members={roster.data} member={member} />;
  return member && !templateId ? (
    <ChoosePlan member={member} templates={templates.data} />
  ) : (
    <MissingScreen />
  );
}
