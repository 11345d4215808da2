import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExercisePicker } from '@/components/library/exercise-picker';
import { Button } from '@/components/ui/button';
import { Segmented } from '@/components/ui/segmented';
import { Column, Row } from '@/components/ui/stack';
import { TextField } from '@/components/ui/text-field';
import { useExercises } from '@/context/catalogues';
import type { DraftItem } from '@/domain/training/building/draft';
import {
  changeItem,
  removeItem,
  setSection,
  toggleSuperset,
  type Neighbour,
} from '@/domain/training/building/items';
import { retarget } from '@/domain/training/fitting/retarget';
import type { Intake } from '@/domain/training/intake';
import { SECTIONS } from '@/domain/training/plan';
import { Toggle } from './toggle';

export interface ItemProps {
  item: DraftItem;
  index: number;
  /** What is above and below it: a partner in a superset, another exercise in its section, or the edge. */
  above: Neighbour;
  below: Neighbour;
  intake: Intake | undefined;
  onChange(edit: (items: readonly DraftItem[]) => DraftItem[], typingIn?: string): void;
}

export function ItemOptions({ item, index, above, intake, onChange }: ItemProps): ReactNode {
  const { t } = useTranslation();
  const exercise = useExercises().get(item.exerciseId);
  const [swapping, setSwapping] = useState(false);
  return (
    <Column>
      <TextField
        label={t('fields.note')}
        placeholder={t('builder.notePlaceholder')}
        value={item.note}
        onChangeText={(note) =>
          onChange((all) => changeItem(all, index, (held) => ({ ...held, note })), `${index} note`)
        }
      />
      <Segmented
        label={t('builder.section')}
        options={SECTIONS.map((value) => ({ value, title: t(`training.section.${value}`) }))}
        value={item.section}
        onChange={(section) => onChange((all) => setSection(all, index, section))}
      />
      {above !== 'edge' && (
        <Toggle
          title={t('builder.superset')}
          value={above === 'partner'}
          onChange={() => onChange((all) => toggleSuperset(all, index))}
        />
      )}
      <Row>
        <Button
          grow
          compact
          variant="secondary"
          icon="swap-horizontal"
          title={t('builder.swap')}
          disabled={!exercise}
          onPress={() => setSwapping(true)}
        />
        <Button
          grow
          compact
          variant="danger"
          icon="trash-outline"
          title={t('builder.remove')}
          onPress={() => onChange((all) => removeItem(all, index))}
        />
      </Row>
      {swapping && exercise && (
        <ExercisePicker
          title={t('builder.swapTitle', { title: exercise.title })}
          intake={intake}
          onClose={() => setSwapping(false)}
          onPick={(other) => {
            setSwapping(false);
            onChange((all) => changeItem(all, index, (held) => retarget(held, exercise, other)));
          }}
        />
      )}
    </Column>
  );
}
