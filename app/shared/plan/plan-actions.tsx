import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ChooseOne } from '@/components/ui/choices';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { FormDialog } from '@/components/ui/form-dialog';
import { FormProblem } from '@/components/ui/form-problem';
import { Row } from '@/components/ui/stack';
import { useAccount } from '@/context/account';
import { useSubject } from '@/context/subject';
import { addDays } from '@/domain/calendar';
import { planPauseSchema } from '@/domain/training/adjustments';
import type { ScheduledPlan } from '@/domain/training/schedule';
import { useAction } from '@/hooks/use-action';
import { useForm } from '@/hooks/use-form';
import { useSavePause } from '@/hooks/use-save-pause';
import { useToday } from '@/hooks/use-today';
import { newId } from '@/services/ids';
import { memberKey } from '@/store/stay-fresh';

const PAUSE_WEEKS = [1, 2, 4, null];

function PauseDialog({ planId, onClose }: { planId: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const savePause = useSavePause();
  const [id] = useState(newId);
  const form = useForm({
    initialValues: { weeks: 1 as number | null },
    schema: planPauseSchema,
    prepare: (_input, { weeks }) => ({
      planId,
      startDate: today,
      resumeDate: weeks && addDays(today, weeks * 7),
    }),
    onSubmit: (pause) => savePause({ ...pause, id }).then(onClose),
  });
  const options = PAUSE_WEEKS.map((count) => ({
    value: count,
    title: count ? t('training.weeks', { count }) : t('plans.openEnded'),
  }));
  return (
    <FormDialog title={t('plans.pauseTitle')} form={form} submitTitle={t('plans.pause')} onClose={onClose}>
      <ChooseOne
        {...form.field('weeks')}
        look="pills"
        label={t('plans.pauseLength')}
        hint={t('plans.pauseText')}
        options={options}
      />
      <FormProblem form={form} />
    </FormDialog>
  );
}

export function PlanActions({ scheduled: { plan, pauses, state } }: { scheduled: ScheduledPlan }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api, store, queries } = useAccount();
  const { isOwn, userId } = useSubject();
  const { run, busy } = useAction();
  const [open, setOpen] = useState<'pause' | 'archive'>();
  const close = (): void => setOpen(undefined);

  async function archive(): Promise<void> {
    await api.request('POST', `/members/${userId}/plans/${plan.id}/archive`).finally(close);
    navigation.goBack();
    await (isOwn ? store.sync() : queries.invalidateQueries({ queryKey: memberKey(userId) }));
  }

  return (
    <Row wrap gap="sm">
      {!isOwn && (
        <Button
          grow
          compact
          icon="create-outline"
          title={t('plans.editPlan')}
          onPress={() => navigation.navigate('Builder', { memberId: userId, planId: plan.id })}
        />
      )}
      {pauses.length === 0 && state === 'running' && (
        <Button
          grow
          compact
          variant="secondary"
          icon="pause"
          title={t('plans.pause')}
          onPress={() => setOpen('pause')}
        />
      )}
      {(!isOwn || !plan.coachId) && (
        <Button
          grow
          compact
          variant="secondary"
          icon="archive-outline"
          title={t('plans.archive')}
          onPress={() => setOpen('archive')}
        />
      )}
      {open === 'pause' && <PauseDialog planId={plan.id} onClose={close} />}
      {open === 'archive' && (
        <ConfirmDialog
          destructive
          title={t('plans.archiveTitle')}
          text={t(state === 'upcoming' ? 'plans.removeText' : 'plans.archiveText')}
          confirmTitle={t('plans.archive')}
          busy={busy}
          onConfirm={() => run(archive)}
          onCancel={close}
        />
      )}
    </Row>
  );
}
