import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChooseMany, ChooseOne } from '@/components/ui/choices';
import { Field } from '@/components/ui/field';
import { Select } from '@/components/ui/select';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { EQUIPMENT, EXERCISE_KINDS, JOINTS, LEVELS, MUSCLES, PATTERNS } from '@/domain/training/exercise';
import type { Form } from '@/hooks/use-form';
import type { ExerciseValues } from './exercise-values';
import { VariationField } from './variation-field';

export function ExerciseFields({ form, isNew }: { form: Form<ExerciseValues>; isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const { kind, muscleGroup } = form.values;
  const muscles = MUSCLES.map((value) => ({ value, title: t(`training.muscle.${value}`) }));
  return (
    <>
      <TextField label={t('fields.title')} autoFocus={isNew} {...form.text('title')} />
      {isNew || !kind ? (
        <Select
          label={t('fields.kind')}
          hint={t('library.kindFixed')}
          options={EXERCISE_KINDS.map((value) => ({ value, title: t(`training.kind.${value}`) }))}
          {...form.field('kind')}
        />
      ) : (
        <Field label={t('fields.kind')} hint={t('library.kindFixed')}>
          <Text>{t(`training.kind.${kind}`)}</Text>
        </Field>
      )}
      <Select
        label={t('fields.pattern')}
        hint={t('library.patternHint')}
        options={PATTERNS.map((value) => ({ value, title: t(`training.pattern.${value}`) }))}
        {...form.field('pattern')}
      />
      <Select label={t('fields.muscleGroup')} options={muscles} {...form.field('muscleGroup')} />
      <TextField
        multiline
        label={t('fields.cues')}
        hint={t('library.cuesHint')}
        style={{ minHeight: 120 }}
        {...form.text('cues')}
        onSubmitEditing={undefined}
      />
      <ChooseOne
        look="pills"
        label={t('fields.level')}
        options={LEVELS.map((value) => ({ value, title: t(`training.level.${value}`) }))}
        {...form.field('level')}
      />
      <ChooseOne
        look="pills"
        label={t('fields.perSide')}
        options={[
          { value: false, title: t('library.bothSides') },
          { value: true, title: t('library.eachSide') },
        ]}
        {...form.field('perSide')}
      />
      <ChooseMany
        look="pills"
        label={t('fields.equipment')}
        hint={t('library.equipmentHint')}
        options={EQUIPMENT.map((value) => ({ value, title: t(`training.equipment.${value}`) }))}
        {...form.field('equipment')}
      />
      <ChooseMany
        look="pills"
        label={t('fields.joints')}
        hint={t('library.jointsHint')}
        options={JOINTS.map((value) => ({ value, title: t(`training.joint.${value}`) }))}
        {...form.field('joints')}
      />
      <ChooseMany
        look="pills"
        label={t('fields.otherMuscles')}
        options={muscles.filter(({ value }) => value !== muscleGroup)}
        {...form.field('otherMuscles')}
      />
      <TextField label={t('fields.aliases')} hint={t('library.aliasesHint')} {...form.text('aliases')} />
      <VariationField label={t('fields.easierId')} {...form.field('easierId')} />
      <VariationField label={t('fields.harderId')} {...form.field('harderId')} />
    </>
  );
}
