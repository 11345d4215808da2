import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExercises } from '@/context/catalogues';
import type { Exercise } from '@/domain/training/exercise';
import { useIsWide } from '@/hooks/use-is-wide';
import { equipmentOf } from '@/locales/library';
import { facts } from '@/locales/prescription';
import { hasDemonstration } from '../figure/moves';
import { levelsOf, MuscleMap } from '../figure/muscle-map';
import { Card, ListCard } from '../ui/card';
import { Chip, Chips } from '../ui/chip';
import { Notice } from '../ui/notice';
import { Section } from '../ui/section';
import { Column, Row } from '../ui/stack';
import { Hint, Text } from '../ui/text';
import { ExerciseMedia } from './exercise-media';
import { ExerciseRow } from './exercise-row';

function Fact({ label, values }: { label: string; values: string[] }): ReactNode {
  if (values.length === 0) return null;
  return (
    <Column gap="none">
      <Hint>{label}</Hint>
      <Text>{values.join(', ')}</Text>
    </Column>
  );
}

function Cues({ cues }: { cues: string[] }): ReactNode {
  return (
    <Card>
      {cues.map((cue, index) => (
        <Row key={index} align="flex-start">
          <Text bold tabular color="accentText" style={{ flexShrink: 0 }}>
            {index + 1}
          </Text>
          <Text grow>{cue}</Text>
        </Row>
      ))}
    </Card>
  );
}

interface Props {
  exercise: Exercise;
  /** Goes under the video or drawing. */
  children?: ReactNode;
  onOpen(variation: Exercise): void;
}

/** All that the library says about one exercise. */
export function ExerciseGuide({ exercise, children, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const exercises = useExercises();
  const height = useIsWide() ? 320 : 220;
  const { cues, muscleGroup, otherMuscles, joints, aliases } = exercise;
  const mapIsOnTop = !exercise.videoUrl && !hasDemonstration(exercise);
  const variations = (['easier', 'harder'] as const).flatMap((way) => {
    const other = exercises.get(exercise[`${way}Id`] ?? '');
    return other && !other.retired ? [{ way, other }] : [];
  });
  if (exercise.isOwn) return <Notice text={t('devices.own.noGuide')} />;

  return (
    <>
      {exercise.retired && <Notice icon="archive-outline" text={t('library.retiredNotice')} />}
      <Card>
        <ExerciseMedia exercise={exercise} height={height} />
        <Chips>
          <Chip tone="accent" text={t(`training.level.${exercise.level}`)} />
          <Chip text={equipmentOf(exercise)} />
          {exercise.perSide && <Chip text={t('library.eachSide')} />}
        </Chips>
      </Card>
      {children}
      {cues.length > 0 && (
        <Section title={t('library.howTo')}>
          <Cues cues={cues} />
        </Section>
      )}
      {variations.length > 0 && (
        <Section title={t('library.variations')}>
          <ListCard>
            {variations.map(({ way, other }) => (
              <ExerciseRow
                key={way}
                exercise={other}
                detail={facts(t(`library.${way}`), equipmentOf(other))}
                onPress={onOpen}
              />
            ))}
          </ListCard>
        </Section>
      )}
      <Section title={t('library.muscles')}>
        <Card>
          <Row gap="lg">
            {!mapIsOnTop && <MuscleMap levels={levelsOf(exercise)} height={160} />}
            <Column grow>
              <Fact label={t('library.mainly')} values={[t(`training.muscle.${muscleGroup}`)]} />
              <Fact
                label={t('library.also')}
                values={otherMuscles.map((muscle) => t(`training.muscle.${muscle}`))}
              />
            </Column>
          </Row>
        </Card>
      </Section>
      <Section title={t('library.about')}>
        <Card>
          <Fact label={t('fields.joints')} values={joints.map((joint) => t(`training.joint.${joint}`))} />
          <Fact label={t('fields.pattern')} values={[t(`training.pattern.${exercise.pattern}`)]} />
          <Fact label={t('fields.kind')} values={[t(`training.kind.${exercise.kind}`)]} />
          <Fact label={t('fields.aliases')} values={aliases} />
        </Card>
      </Section>
    </>
  );
}
