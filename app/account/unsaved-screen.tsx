import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MeasurementDialog } from '@/components/body/measurement-dialog';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Column, Row } from '@/components/ui/stack';
import { EmptyState } from '@/components/ui/states';
import { Hint, Text } from '@/components/ui/text';
import { useAccount, useAccountState } from '@/context/account';
import type { Units } from '@/domain/units/convert';
import { useAction } from '@/hooks/use-action';
import { useUnits } from '@/hooks/use-history';
import { useToday } from '@/hooks/use-today';
import { formatDate } from '@/locales/dates';
import { describeProblem } from '@/locales/describe-problem';
import { formatMeasurement } from '@/locales/goals';
import { mendedEdit } from '@/store/mend';
import { selectRejected } from '@/store/selectors';
import type { QueuedWrite } from '@/store/state';

function summarise({ value }: QueuedWrite, units: Units): string {
  if (!value) return '';
  const parts = [
    'title' in value && value.title,
    'valueMetric' in value && formatMeasurement(value.valueMetric, value.kind, units),
    'date' in value && formatDate(value.date, 'withYear'),
  ];
  return parts.filter(Boolean).join(' · ');
}

function RejectedCard({ write }: { write: QueuedWrite }): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { run, busy } = useAction();
  const units = useUnits();
  const today = useToday();
  const [open, setOpen] = useState<'fix' | 'discard'>();
  const { id, type, value, problem } = write;
  const measured = value && 'valueMetric' in value ? { ...value, id } : undefined;
  const { edit, mend } = mendedEdit(write, today);
  const close = (): void => setOpen(undefined);

  return (
    <Card>
      <Column gap="none">
        <Text bold>{t(value ? 'sync.change' : 'sync.deletion', { what: t(`sync.record.${type}`) })}</Text>
        <Hint>{summarise(write, units)}</Hint>
      </Column>
      {problem && <Notice tone="danger" text={describeProblem(problem, units)} />}
      <Row>
        <Button
          grow
          compact
          variant="secondary"
          title={t('sync.discard')}
          onPress={() => setOpen('discard')}
        />
        {measured ? (
          <Button grow compact title={t('sync.fix')} onPress={() => setOpen('fix')} />
        ) : (
          <Button
            grow
            compact
            title={t(`sync.mend.${mend}`)}
            busy={busy}
            onPress={() => run(() => store.save(edit))}
          />
        )}
      </Row>
      {open === 'fix' && measured && (
        <MeasurementDialog kind={measured.kind} entry={measured} onClose={close} />
      )}
      {open === 'discard' && (
        <ConfirmDialog
          destructive
          title={t('sync.discardTitle')}
          text={t('sync.discardText')}
          confirmTitle={t('sync.discard')}
          onConfirm={() => run(() => store.discard(write.writeId))}
          onCancel={close}
        />
      )}
    </Card>
  );
}

export function UnsavedScreen(): ReactNode {
  const { t } = useTranslation();
  const rejected = useAccountState(selectRejected);
  return (
    <Screen title={t('sync.failed')}>
      {rejected.length === 0 ? (
        <EmptyState icon="cloud-done-outline" title={t('sync.allSaved')} text={t('sync.allSavedText')} />
      ) : (
        <Hint>{t('sync.rejectedText')}</Hint>
      )}
      {rejected.map((write) => (
        <RejectedCard key={write.writeId} write={write} />
      ))}
    </Screen>
  );
}
