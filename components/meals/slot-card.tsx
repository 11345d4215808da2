import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '@/constants/theme';
import { totalsOf } from '@/domain/nutrition/diary';
import type { MealSlot } from '@/domain/nutrition/meal-entry';
import type { Stored } from '@/domain/records/history';
import { formatKcal, sourceOfMeal } from '@/locales/meals';
import { facts } from '@/locales/prescription';
import { SaveMark } from '../sync/save-mark';
import { Button, IconButton } from '../ui/button';
import { Card } from '../ui/card';
import { Chip } from '../ui/chip';
import { ListRow } from '../ui/list-row';
import { Column, Row } from '../ui/stack';
import { Hint, Text } from '../ui/text';

type Entry = Stored<'mealEntry'>;

export interface DiaryActions {
  add(slot: MealSlot): void;
  edit(entry: Entry): void;
  remove(entry: Entry): void;
}

interface Props {
  slot: MealSlot;
  entries: Entry[];
  /** Without them it is read-only, as for her coach. */
  actions?: DiaryActions;
}

export function SlotCard({ slot, entries, actions }: Props): ReactNode {
  const { t } = useTranslation();
  const title = t(`meals.slot.${slot}`);
  return (
    <Card gap="sm" style={{ paddingVertical: space.md }}>
      <Row>
        <Text grow variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {entries.length > 0 && <Chip tone="accent" text={formatKcal(totalsOf(entries).kcal)} />}
      </Row>
      <Column gap="none" style={{ marginHorizontal: -space.lg }}>
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            title={entry.name}
            detail={facts(entry.portion, formatKcal(entry.kcal))}
            trailing={<SaveMark id={entry.id} />}
            onPress={actions && (() => actions.edit(entry))}
            action={
              actions && (
                <IconButton
                  icon="trash-outline"
                  color="secondary"
                  label={t('meals.deleteEntry', { name: entry.name })}
                  onPress={() => actions.remove(entry)}
                />
              )
            }
          >
            {entry.source === 'import' && (
              <Row style={{ marginTop: space.xs }}>
                <Chip icon="download-outline" text={sourceOfMeal(entry.provider)} />
              </Row>
            )}
          </ListRow>
        ))}
      </Column>
      {actions ? (
        <Button
          variant="add"
          title={t('meals.add')}
          label={t('meals.addTo', { slot: title })}
          onPress={() => actions.add(slot)}
        />
      ) : (
        entries.length === 0 && <Hint>{t('meals.nothingLogged')}</Hint>
      )}
    </Card>
  );
}
