import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/context/account';
import { useSubject } from '@/context/subject';
import { useToast } from '@/context/toast';
import { bmi } from '@/domain/body/bmi';
import { weighInsOf } from '@/domain/body/measurement';
import type { Stored } from '@/domain/records/history';
import { useAction } from '@/hooks/use-action';
import { useProfile, useRecords, useUnits } from '@/hooks/use-history';
import { formatWeight } from '@/locales/amounts';
import { formatDate } from '@/locales/dates';
import { SaveMark } from '../sync/save-mark';
import { IconButton } from '../ui/button';
import { ListRow } from '../ui/list-row';
import { LongList } from '../ui/long-list';
import { Row } from '../ui/stack';
import { StatTile, StatTiles } from '../ui/stat-tile';
import { EmptyState } from '../ui/states';
import { Text } from '../ui/text';
import { WeighInDialog } from './weigh-in-dialog';

function WeighInRow({ entry, onEdit }: { entry: Stored<'measurement'>; onEdit(): void }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { store } = useAccount();
  const { isOwn } = useSubject();
  const { run } = useAction();
  const words = {
    weight: formatWeight(entry.valueMetric, useUnits()),
    date: formatDate(entry.date, 'withYear'),
  };
  const put = (value: Stored<'measurement'> | null): Promise<void> =>
    store.save({ type: 'measurement', id: entry.id, value });

  async function remove(): Promise<void> {
    await put(null);
    toast({
      text: t('body.deleted'),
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
      title={words.weight}
      detail={words.date}
      trailing={<SaveMark id={entry.id} />}
      action={isOwn && buttons}
    />
  );
}

/** Scrolls by itself. */
export function WeighInList(): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const { heightCm } = useProfile();
  const weighIns = weighInsOf(useRecords('measurement')).reverse();
  const [editing, setEditing] = useState<Stored<'measurement'>>();
  const [latest] = weighIns;

  const header = latest && (
    <>
      <StatTiles>
        <StatTile
          label={t('body.latest')}
          value={formatWeight(latest.valueMetric, units)}
          detail={formatDate(latest.date, 'medium')}
        />
        {heightCm !== null && (
          <StatTile
            edge="teal"
            label={t('body.bmi')}
            value={bmi(latest.valueMetric, heightCm).toFixed(1)}
            detail={t('body.bmiHint')}
          />
        )}
      </StatTiles>
      <Text variant="heading" role="heading" aria-level={2}>
        {t('body.weighIns')}
      </Text>
    </>
  );
  return (
    <>
      <LongList
        items={weighIns}
        header={header}
        empty={<EmptyState icon="scale-outline" title={t('body.none')} text={t('body.noneText')} />}
        renderItem={(entry) => <WeighInRow entry={entry} onEdit={() => setEditing(entry)} />}
      />
      {editing && <WeighInDialog entry={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
