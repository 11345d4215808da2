import { Fragment, useCallback, useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { ItemList } from '@/components/training/item-list';
import { Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';
import { Hint, Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { space } from '@/constants/theme';
import { changeDay, freeLetter, workoutOn } from '@/domain/training/building/days';
import { weekOf, type DraftItem, type DraftWorkout, type PlanDraft } from '@/domain/training/building/draft';
import { addItem, neighbourOf, newItem } from '@/domain/training/building/items';
import type { Exercise } from '@/domain/training/exercise';
import { MAX_ITEMS } from '@/domain/training/plan';
import { BrowseButton, TypeAhead } from './add-exercise';
import { DayTools } from './day-tools';
import { ItemEditor } from './item-editor';
import type { ItemProps } from './item-options';
import { useEditor } from './use-editor';
import { textError } from './wording';

const ITEMS_IN_VIEW = 4;

/** Follows an item as it is moved. The same exercise may be in a workout twice. */
const keyOf = (exerciseId: string, before: readonly DraftItem[]): string =>
  `${exerciseId} ${before.filter((item) => item.exerciseId === exerciseId).length}`;

interface Props {
  day: number;
  /** Given where there is likely a keyboard: exercises are then added by typing. */
  keyboard?: { focusSearch: boolean };
}

export function DayEditor({ day, keyboard }: Props): ReactNode {
  const { t } = useTranslation();
  const { draft, change, source } = useEditor();
  const search = useRef<TextInput>(null);
  const [justAdded, setJustAdded] = useState<string>();
  // The rest are out of sight, and follow just after.
  const mostDrawn = useDeferredValue(MAX_ITEMS, ITEMS_IN_VIEW);
  const workout = workoutOn(draft, day);
  const items = workout?.items ?? [];
  const intake = source.member?.intake;
  const lock = source.live?.locks.get(day);

  // These three keep their identity, so that a keystroke draws only its own exercise again.
  const edit = useCallback(
    (changeWorkout: (workout: DraftWorkout) => DraftWorkout, field?: string) => {
      const titleIn = (held: PlanDraft): string =>
        t('builder.defaultTitle', { letter: freeLetter(held, weekOf(day)) });
      change((held) => changeDay(held, day, titleIn(held), changeWorkout), {
        day,
        typingIn: field && `${day} ${field}`,
      });
    },
    [change, day, t],
  );
  const onChange = useCallback<ItemProps['onChange']>(
    (changeItems, field) => edit((held) => ({ ...held, items: changeItems(held.items) }), field),
    [edit],
  );
  const onEnter = useCallback(() => search.current?.focus(), []);

  if (lock) {
    return (
      <Column>
        <Notice icon="lock-closed" text={t(`builder.lockText.${lock}`)} />
        <ItemList items={items} />
        {workout && <DayTools workout={workout} />}
      </Column>
    );
  }

  function onAdd(exercise: Exercise): void {
    onChange((held) => addItem(held, newItem(exercise)));
    if (keyboard)
      setJustAdded(
        keyOf(
          exercise.id,
          items.filter(({ section }) => section !== 'cooldown'),
        ),
      );
  }

  const hasSections = items.some(({ section }) => section !== 'main');
  const adder = keyboard ? (
    <TypeAhead ref={search} autoFocus={keyboard.focusSearch && !workout} {...{ intake, onAdd }} />
  ) : (
    <BrowseButton {...{ intake, onAdd }} />
  );
  return (
    <Column>
      {workout ? (
        <TextField
          label={t('builder.workoutTitle')}
          value={workout.title}
          onChangeText={(title) => edit((held) => ({ ...held, title }), 'title')}
          error={textError('title', workout.title)}
        />
      ) : (
        <Hint>{t('builder.restDayText')}</Hint>
      )}
      {workout && (
        <Column gap="none">
          {items.slice(0, mostDrawn).map((item, index) => {
            const key = keyOf(item.exerciseId, items.slice(0, index));
            return (
              <Fragment key={key}>
                {hasSections && item.section !== items[index - 1]?.section && (
                  <Text bold variant="small" color="secondary" style={{ paddingVertical: space.sm }}>
                    {t(`training.section.${item.section}`)}
                  </Text>
                )}
                <ItemEditor
                  {...{ item, index, intake, onChange, onEnter }}
                  above={neighbourOf(items, index, -1)}
                  below={neighbourOf(items, index, 1)}
                  autoFocus={key === justAdded}
                />
              </Fragment>
            );
          })}
        </Column>
      )}
      {items.length < MAX_ITEMS ? adder : <Hint>{t('builder.dayIsFull', { max: MAX_ITEMS })}</Hint>}
      {workout && <DayTools workout={workout} />}
    </Column>
  );
}
