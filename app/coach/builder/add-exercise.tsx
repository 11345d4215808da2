import { useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { ExercisePicker } from '@/components/library/exercise-picker';
import { ExerciseRow } from '@/components/library/exercise-row';
import { useExerciseSearch } from '@/components/library/use-exercise-search';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Hint } from '@/components/ui/text';
import { Input } from '@/components/ui/text-field';
import type { Exercise } from '@/domain/training/exercise';
import type { Intake } from '@/domain/training/intake';
import { clamp } from '@/domain/training/prescription';
import { reveal } from './reveal';

const MOST_SHOWN = 5;
const KEY_STEPS: Partial<Record<string, number>> = { ArrowUp: -1, ArrowDown: 1 };

interface Props {
  intake: Intake | undefined;
  onAdd(exercise: Exercise): void;
}

export function BrowseButton({ intake, onAdd, compact }: Props & { compact?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('builder.addExercise');
  return (
    <>
      <Button
        compact={compact}
        variant={compact ? 'secondary' : 'add'}
        title={compact ? t('builder.browse') : title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ExercisePicker
          title={title}
          intake={intake}
          onClose={() => setIsOpen(false)}
          onPick={(exercise) => {
            setIsOpen(false);
            onAdd(exercise);
          }}
        />
      )}
    </>
  );
}

/** Type a few letters, choose with the arrow keys, and add with Enter. */
export function TypeAhead({
  intake,
  onAdd,
  autoFocus,
  ref,
}: Props & { autoFocus: boolean; ref: Ref<TextInput> }): ReactNode {
  const { t } = useTranslation();
  const { query, setQuery, found, topHit } = useExerciseSearch();
  const [marked, setMarked] = useState(0);
  const results = useRef<View>(null);
  const shown = query.trim() ? found.slice(0, MOST_SHOWN) : undefined;

  function type(text: string): void {
    setQuery(text);
    setMarked(0);
  }

  function add(exercise: Exercise | undefined): void {
    if (!exercise) return;
    type('');
    onAdd(exercise);
  }

  return (
    <Column gap="sm">
      <Row gap="sm" align="stretch">
        <Input
          ref={ref}
          icon="add"
          inputMode="search"
          autoCorrect={false}
          autoComplete="off"
          autoFocus={autoFocus}
          blurOnSubmit={false}
          label={t('builder.typeToAdd')}
          placeholder={t('builder.typeToAdd')}
          value={query}
          onChangeText={type}
          onSubmitEditing={() => add(marked === 0 ? topHit() : shown?.[marked])}
          onKeyPress={(event) => {
            const step = KEY_STEPS[event.nativeEvent.key];
            if (!step || !shown?.length) return;
            event.preventDefault();
            setMarked(clamp(marked + step, { min: 0, max: shown.length - 1 }));
          }}
          boxStyle={{ flex: 1 }}
        />
        <BrowseButton compact intake={intake} onAdd={onAdd} />
      </Row>
      {shown?.length === 0 && <Hint aria-live="polite">{t('library.noMatch')}</Hint>}
      {shown && shown.length > 0 && (
        <View ref={results} onLayout={() => reveal(results.current)}>
          <ListCard>
            {shown.map((exercise, index) => (
              <ExerciseRow
                key={exercise.id}
                exercise={exercise}
                intake={intake}
                selected={index === marked}
                onPress={add}
              />
            ))}
          </ListCard>
        </View>
      )}
    </Column>
  );
}
