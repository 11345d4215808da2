import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/context/account';
import { useSubject } from '@/context/subject';
import { useToast } from '@/context/toast';
import type { Stored } from '@/domain/records/history';
import { useRun } from '@/hooks/use-action';
import { formatDate } from '@/locales/dates';
import type { Edit } from '@/store/outbox';
import { SaveMark } from '../sync/save-mark';
import { IconButton } from '../ui/button';
import { ListRow } from '../ui/list-row';
import { Row } from '../ui/stack';

type EntryType = 'measurement' | 'stepCount' | 'goalEntry';

interface Props {
  type: EntryType;
  entry: Stored<EntryType>;
  value: string;
  onEdit(): void;
}

/** One dated value, which its owner can edit, or delete with Undo. */
export function EntryRow({ type, entry, value, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const run = useRun();
  const { store } = useAccount();
  const { isOwn } = useSubject();
  const words = { value, date: formatDate(entry.date, 'withYear') };
  const put = (stored: Props['entry'] | null): Promise<void> =>
    store.save({ type, id: entry.id, value: stored } as Edit);

  async function remove(): Promise<void> {
    await put(null);
    toast({
      text: t('body.deleted', words),
      action: { title: t('common.undo'), onPress: () => run(() => put(entry)) },
    });
  }

  const buttons = (
    <Row gap="none">
      <IconButton
        icon="create-outline"
        color="secondary"
        label={t('body.editEntry', words)}
        onPress={onEdit}
      />
      <IconButton
        icon="trash-outline"
        color="secondary"
        label={t('body.deleteEntry', words)}
        onPress={() => run(remove)}
      />
    </Row>
  );
  return (
    <ListRow
      title={value}
      detail={words.date}
      trailing={<SaveMark id={entry.id} />}
      action={isOwn && buttons}
    />
  );
}
