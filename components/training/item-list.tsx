import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '@/constants/theme';
import { useExercises } from '@/context/catalogues';
import { alternatesWith } from '@/domain/training/estimate';
import { SECTIONS, type PlanItem } from '@/domain/training/plan';
import { useUnits } from '@/hooks/use-history';
import { formatDuration } from '@/locales/amounts';
import { prescriptionOf, titleOf } from '@/locales/prescription';
import { ListCard } from '../ui/card';
import { Chip } from '../ui/chip';
import { ListRow } from '../ui/list-row';
import { Section } from '../ui/section';
import { Row } from '../ui/stack';
import { Hint } from '../ui/text';
import { ExerciseThumb } from './exercise-thumb';

interface Props {
  items: readonly PlanItem[];
  /** A line under an item, and a control beside it. */
  extras?(index: number): { remark?: string; action?: ReactNode };
}

/** A workout's exercises under warm-up, workout and cool-down. Each opens its own page. */
export function ItemList({ items, extras }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exercises = useExercises();
  const units = useUnits();

  function row(item: PlanItem, index: number): ReactNode {
    const exercise = exercises.get(item.exerciseId);
    const { remark, action } = extras?.(index) ?? {};
    const inSuperset = alternatesWith(item, items[index - 1]) || alternatesWith(item, items[index + 1]);
    return (
      <ListRow
        key={index}
        leading={<ExerciseThumb exercise={exercise} />}
        title={titleOf(exercise)}
        action={action}
        onPress={() => navigation.navigate('Exercise', { exerciseId: item.exerciseId })}
      >
        <Row wrap gap="xs" style={{ marginTop: space.xs }}>
          {prescriptionOf(item, exercise, units).map((text) => (
            <Chip key={text} text={text} />
          ))}
          {item.sets > 1 && item.restSec > 0 && (
            <Chip text={t('training.rest', { time: formatDuration(item.restSec) })} />
          )}
          {inSuperset && <Chip tone="accent" icon="repeat" text={t('training.superset')} />}
        </Row>
        {[item.note, remark].filter(Boolean).map((text) => (
          <Hint key={text} style={{ marginTop: space.xs }}>
            {text}
          </Hint>
        ))}
      </ListRow>
    );
  }

  return SECTIONS.filter((section) => items.some((item) => item.section === section)).map((section) => (
    <Section key={section} title={t(`training.section.${section}`)}>
      <ListCard>{items.map((item, index) => item.section === section && row(item, index))}</ListCard>
    </Section>
  ));
}
