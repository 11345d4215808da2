import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubjectState } from '@/context/subject';
import { selectSaveState, type SaveState } from '@/store/selectors';
import { Chip } from '../ui/chip';

/** Marks a record that the server has not confirmed. Every list of records uses it. */
export function SaveMark({ id }: { id: string }): ReactNode {
  return <SaveChip state={useSubjectState((account) => selectSaveState(account, id))} />;
}

export function SaveChip({ state }: { state: SaveState }): ReactNode {
  const { t } = useTranslation();
  if (state === 'saved') return null;
  return state === 'pending' ? (
    <Chip icon="cloud-upload-outline" text={t('sync.pending')} />
  ) : (
    <Chip icon="alert-circle" tone="danger" text={t('sync.failed')} />
  );
}
