import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ChooseOne } from '@/components/ui/choices';
import { Dialog } from '@/components/ui/dialog';
import { Column, Row } from '@/components/ui/stack';
import { useExercises } from '@/context/catalogues';
import { useToast } from '@/context/toast';
import { addSet, changeSet, insertSet, removeSet, workIndexOf } from '@/domain/training/active/sets';
import { isOpen, type ActiveExercise, type ActiveSet } from '@/domain/training/active/workout';
import { SET_TYPES } from '@/domain/training/workout-log';
import { useRecords, useUnits } from '@/hooks/use-history';
import { FieldStepper } from './field-stepper';
import { fieldsFor } from './set-fields';
import { SetHeadings, SetRow, type SetActions } from './set-row';

interface Props extends Pick<SetActions, 'toggle' | 'settle'> {
  entry: ActiveExercise;
  /** For each set, the records that it sets, in words. */
  records?: (string | undefined)[];
  /** Keep it the same between renders, or every row is drawn again. */
  onChange(change: (entry: ActiveExercise) => ActiveExercise): void;
}

function changeWith(
  entry: ActiveExercise,
  index: number,
  change: (set: ActiveSet) => Partial<ActiveSet>,
): ActiveExercise {
  const set = entry.sets[index];
  return set ? changeSet(entry, index, change(set)) : entry;
}

/** One exercise's sets, in the player or in a past workout. */
export function SetTable({ entry, records, onChange, toggle, settle }: Props): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const units = useUnits();
  const [intake] = useRecords('intake');
  const { item, sets, lastTime } = entry;
  const exercise = useExercises().get(item.exerciseId);
  const [menuAt, setMenuAt] = useState<number>();

  // Both go to every row, which is drawn again whenever either changes.
  const fields = useMemo(() => fieldsFor(exercise, item, units, intake), [exercise, item, units, intake]);
  const actions = useMemo(
    (): SetActions => ({
      toggle,
      settle,
      openMenu: setMenuAt,
      change: (index, change) => onChange((latest) => changeWith(latest, index, change)),
    }),
    [onChange, toggle, settle],
  );
  const changeNext = (change: (set: ActiveSet) => Partial<ActiveSet>): void =>
    onChange((latest) => changeWith(latest, latest.sets.findIndex(isOpen), change));
  const next = toggle ? sets.findIndex(isOpen) : -1;
  const inMenu = menuAt === undefined ? undefined : sets[menuAt];
  const closeMenu = (): void => setMenuAt(undefined);

  return (
    <Column gap="sm">
      {next >= 0 && (
        <Row gap="xl" role="group" aria-label={t('player.nextSet')}>
          {fields.map((field) => (
            <FieldStepper
              key={field.name}
              field={field}
              value={sets[next]?.[field.name] ?? null}
              onChange={changeNext}
            />
          ))}
        </Row>
      )}
      <SetHeadings fields={fields} live={Boolean(toggle)} />
      {sets.map((set, index) => {
        const workIndex = workIndexOf(entry, index);
        const mark =
          set.type === 'work' || item.section !== 'main'
            ? String(workIndex + 1)
            : t(`player.setMark.${set.type}`);
        return (
          <SetRow
            key={index}
            {...{ index, set, mark, fields, units, actions }}
            last={lastTime[workIndex]}
            record={records?.[index]}
            isNext={index === next}
          />
        );
      })}
      <Button
        compact
        variant="add"
        title={t('player.addSet')}
        onPress={() => onChange((latest) => addSet(latest, toggle ? null : (latest.sets[0]?.doneAt ?? null)))}
      />

      {inMenu && menuAt !== undefined && (
        <Dialog title={t('player.setNumber', { number: menuAt + 1 })} onClose={closeMenu}>
          <ChooseOne
            hideLabel
            label={t('player.kindOfSet')}
            options={SET_TYPES.map((value) => ({
              value,
              title: t(`player.setType.${value}`),
              detail: t(`player.setTypeText.${value}`),
            }))}
            value={inMenu.type}
            onChange={(type) => {
              closeMenu();
              actions.change(menuAt, () => ({ type }));
            }}
          />
          {sets.length > 1 && (
            <Button
              compact
              variant="danger"
              title={t('player.removeSet')}
              onPress={() => {
                closeMenu();
                onChange((latest) => removeSet(latest, menuAt));
                toast({
                  text: t('player.setRemoved'),
                  action: {
                    title: t('common.undo'),
                    onPress: () => onChange((latest) => insertSet(latest, menuAt, inMenu)),
                  },
                });
              }}
            />
          )}
        </Dialog>
      )}
    </Column>
  );
}
