import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ChooseOne } from '@/components/ui/choices';
import { DateField } from '@/components/ui/date-field';
import { Dialog } from '@/components/ui/dialog';
import { FormProblem } from '@/components/ui/form-problem';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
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
import { listed, outlineFacts } from '@/locales/fitting';
import { newId } from '@/services/ids';
import { MemberChoice } from './member-choice';
import { MemberFit, MemberFitRow, reviewFit } from './member-fit';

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
  const chosen = matching(members, '').filter(({ id }) => memberIds.includes(id));
  const busyNames = chosen.filter(({ busyUntil }) => (busyUntil ?? '') >= startDate).map(({ name }) => name);
  const nobodyChosen = form.field('memberIds').error;

  const rowsFor = (some: RosterEntry[]): ReactNode => (
    <ListCard>
      {some.map((each) => (
        <MemberFitRow key={each.id} member={each} {...{ template, startDate, fit }} />
      ))}
    </ListCard>
  );

  // Under a long list of members, their warnings are far out of sight.
  function checkAndSubmit(): void {
    const found = member
      ? []
      : chosen.filter((each) => reviewFit({ member: each, template, startDate, fit }, exercises).needsLook);
    if (found.length > 0) setDoubtful(found);
    else form.submit();
  }
  function leaveOut(): void {
    form.set(
      'memberIds',
      memberIds.filter((id) => !doubtful.some((each) => each.id === id)),
    );
    setDoubtful([]);
  }
  function assignAnyway(): void {
    setDoubtful([]);
    form.submit();
  }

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
      footer={footer}
    >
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
      {member ? (
        <MemberFit {...{ member, template, startDate, fit }} />
      ) : (
        <MemberChoice members={members} {...form.field('memberIds')} />
      )}
      {!member && chosen.length > 0 && <Section title={t('coach.reviewEach')}>{rowsFor(chosen)}</Section>}
      {doubtful.length > 0 && (
        <Dialog
          title={t('coach.doubtful', { count: doubtful.length })}
          onClose={() => setDoubtful([])}
          footer={
            <>
              <Button grow variant="secondary" title={t('coach.leaveOut')} onPress={leaveOut} />
              <Button grow title={t('coach.assignAnyway')} onPress={assignAnyway} />
            </>
          }
        >
          {rowsFor(doubtful)}
        </Dialog>
      )}
      {blocked && (
        <Dialog title={t('coach.runningTitle')} onClose={() => setBlocked(undefined)}>
          {busyNames.length > 0 && <Text color="secondary">{listed(busyNames)}</Text>}
          <ListCard>
            {(['replace', 'keepBoth'] as const).map((whenRunning) => (
              <ListRow
                key={whenRunning}
                title={t(`coach.${whenRunning}`)}
                detail={t(`coach.${whenRunning}Text`)}
                onPress={() => run(() => assign({ ...blocked, whenRunning }))}
              />
            ))}
          </ListCard>
        </Dialog>
      )}
    </Screen>
  );
}
