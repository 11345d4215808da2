import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ChooseOne } from '@/components/ui/choices';
import { DateField } from '@/components/ui/date-field';
import { FormProblem } from '@/components/ui/form-problem';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { useAccount } from '@/context/account';
import { useExercises } from '@/context/catalogues';
import { useToast } from '@/context/toast';
import { isoDate } from '@/domain/fields';
import { matching } from '@/domain/people/search';
import { hasProblem, refuse } from '@/domain/problem';
import { assignmentSchema, type Assignment, type RosterEntry } from '@/domain/training/assignment';
import type { Template } from '@/domain/training/template';
import { useAction } from '@/hooks/use-action';
import { useForm } from '@/hooks/use-form';
import { useIsWide } from '@/hooks/use-is-wide';
import { useToday } from '@/hooks/use-today';
import { outlineFacts } from '@/locales/fitting';
import { newId } from '@/services/ids';
import { DoubtfulDialog, RunningDialog } from './assign-dialogs';
import { MemberChoice } from './member-choice';
import { MemberFit, reviewFit } from './member-fit';

interface Props {
  template: Template;
  members: RosterEntry[];
  /** Without one, the coach chooses members here. */
  member: RosterEntry | undefined;
}

export function ReviewAssignment({ template, members, member }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const isWide = useIsWide();
  const today = useToday();
  const { api, queries } = useAccount();
  const { run } = useAction();
  const [requestId] = useState(newId);
  const exercises = useExercises();
  const [doubtful, setDoubtful] = useState<RosterEntry[]>([]);
  const [blocked, setBlocked] = useState<Assignment>();

  async function assign(body: Assignment): Promise<void> {
    setBlocked(undefined);
    await api.request('POST', '/plan-assignments', body);
    void queries.invalidateQueries({ queryKey: ['members'] });
    toast({
      text: member
        ? t('coach.assignedTo', { name: member.name })
        : t('coach.assignedCount', { count: body.memberIds.length }),
    });
    navigation.navigate('Tabs', { screen: 'Members', params: { selected: member?.id } }, { pop: true });
    if (member && !isWide) navigation.navigate('Member', { memberId: member.id });
  }

  const form = useForm({
    initialValues: { memberIds: member ? [member.id] : [], startDate: today, fit: true },
    schema: assignmentSchema,
    prepare: (input) => ({ ...input, requestId, templateId: template.id }),
    rules: ({ startDate }) => startDate < today && refuse('pastDate', 'startDate'),
    onSubmit: (body) =>
      assign(body).catch((error: unknown) =>
        hasProblem(error, 'planRunning') ? setBlocked(body) : Promise.reject(error),
      ),
  });
  const { memberIds, fit } = form.values;
  const startDate = isoDate.safeParse(form.values.startDate).data ?? today;
  // Its identity is kept, so that a tick fits the plan to no one else again.
  const terms = useMemo(() => ({ template, startDate, fit }), [template, startDate, fit]);
  const chosen = matching(members, '').filter(({ id }) => memberIds.includes(id));
  const busy = chosen.filter(({ busyUntil }) => (busyUntil ?? '') >= startDate);
  const nobodyChosen = form.field('memberIds').error;

  // In a long list of members, a warning may be far out of sight.
  function checkAndSubmit(): void {
    const found = member ? [] : chosen.filter((each) => reviewFit(each, terms, exercises).needsLook);
    if (found.length > 0) setDoubtful(found);
    else form.submit();
  }
  function leaveOut(some: RosterEntry[]): void {
    form.set(
      'memberIds',
      memberIds.filter((id) => !some.some((each) => each.id === id)),
    );
    setDoubtful([]);
    setBlocked(undefined);
  }
  function assignAnyway(): void {
    setDoubtful([]);
    form.submit();
  }

  const fields = (
    <>
      <DateField {...form.field('startDate')} label={t('fields.startDate')} min={today} />
      {(!member || member.intake) && (
        <ChooseOne
          {...form.field('fit')}
          look="pills"
          label={t('coach.fitLabel')}
          options={[true, false].map((value) => ({
            value,
            title: t(value ? 'coach.fitted' : 'coach.asWritten'),
          }))}
        />
      )}
    </>
  );
  const footer = (
    <Column grow>
      {nobodyChosen ? <Notice tone="danger" text={nobodyChosen} /> : <FormProblem form={form} />}
      <Button
        title={member ? t('coach.assign') : t('coach.assignCount', { count: memberIds.length })}
        busy={form.busy}
        onPress={checkAndSubmit}
      />
    </Column>
  );
  return (
    <Screen
      title={template.title}
      subtitle={member ? t('coach.forMember', { name: member.name }) : outlineFacts(template)}
      scrolls={Boolean(member)}
      footer={footer}
    >
      {member ? (
        <>
          {fields}
          <MemberFit member={member} terms={terms} />
        </>
      ) : (
        <MemberChoice header={fields} members={members} terms={terms} {...form.field('memberIds')} />
      )}
      {doubtful.length > 0 && (
        <DoubtfulDialog
          members={doubtful}
          terms={terms}
          onLeaveOut={() => leaveOut(doubtful)}
          onAssign={assignAnyway}
          onClose={() => setDoubtful([])}
        />
      )}
      {blocked && (
        <RunningDialog
          members={busy}
          onAssign={(whenRunning) => run(() => assign({ ...blocked, whenRunning }))}
          onLeaveOut={busy.length > 0 && busy.length < chosen.length ? () => leaveOut(busy) : undefined}
          onClose={() => setBlocked(undefined)}
        />
      )}
    </Screen>
  );
}
