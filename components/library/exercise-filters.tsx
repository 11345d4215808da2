import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EQUIPMENT, MUSCLES, type Equipment, type Exercise, type Muscle } from '@/domain/training/exercise';
import { IconButton } from '../ui/button';
import { Select } from '../ui/select';
import { Column, Row } from '../ui/stack';
import { Input } from '../ui/text-field';
import type { LibrarySearch } from './use-exercise-search';

// Its words are longer than the muscle filter's, and would wrap on a phone.
const EQUIPMENT_SHARE = 1.15;

interface Props {
  search: LibrarySearch;
  autoFocus?: boolean;
  /** Called with the top hit when Enter is pressed. */
  onEnter?(exercise: Exercise): void;
}

export function ExerciseFilters({ search, autoFocus, onEnter }: Props): ReactNode {
  const { t } = useTranslation();
  const { query, setQuery, filter, setFilter } = search;

  function enter(): void {
    const hit = search.topHit();
    if (hit) onEnter?.(hit);
  }

  return (
    <Column gap="sm">
      <Input
        icon="search"
        label={t('library.search')}
        placeholder={t('library.search')}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={enter}
        blurOnSubmit={!onEnter}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        boxStyle={{ paddingRight: 0 }}
        suffix={
          query ? (
            <IconButton
              icon="close-circle"
              color="secondary"
              label={t('library.clearSearch')}
              onPress={() => setQuery('')}
            />
          ) : undefined
        }
      />
      <Row gap="sm" align="flex-start">
        <Select<Muscle | 'any'>
          grow
          compact
          hideLabel
          label={t('library.muscle')}
          value={filter.muscle ?? 'any'}
          onChange={(muscle) => setFilter({ ...filter, muscle: muscle === 'any' ? undefined : muscle })}
          options={(['any', ...MUSCLES] as const).map((value) => ({
            value,
            title: value === 'any' ? t('library.anyMuscle') : t(`training.muscle.${value}`),
          }))}
        />
        <Column style={{ flex: EQUIPMENT_SHARE }}>
          <Select<Equipment | 'none' | 'any'>
            compact
            hideLabel
            label={t('fields.equipment')}
            value={filter.equipment ?? 'any'}
            onChange={(equipment) =>
              setFilter({ ...filter, equipment: equipment === 'any' ? undefined : equipment })
            }
            options={[
              { value: 'any', title: t('library.anyEquipment') },
              { value: 'none', title: t('training.noEquipment') },
              ...EQUIPMENT.map((value) => ({ value, title: t(`training.equipment.${value}`) })),
            ]}
          />
        </Column>
      </Row>
    </Column>
  );
}
