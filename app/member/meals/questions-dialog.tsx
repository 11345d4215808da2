import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChooseMany, ChooseOne } from '@/components/ui/choices';
import { FormDialog } from '@/components/ui/form-dialog';
import { FormProblem } from '@/components/ui/form-problem';
import { useAccount } from '@/context/account';
import { ACTIVITY_LEVELS, CAUTIONS, nutritionAnswersSchema } from '@/domain/nutrition/target-records';
import { inForce } from '@/domain/nutrition/targets';
import { useForm } from '@/hooks/use-form';
import { useRecords } from '@/hooks/use-history';
import { useToday } from '@/hooks/use-today';

const CHOICES = [...CAUTIONS, 'none'] as const;
type Choice = (typeof CHOICES)[number];

/** "None of these" and the others turn each other off. */
const exclusive = (chosen: Choice[]): Choice[] =>
  chosen.at(-1) === 'none' ? ['none'] : chosen.filter((choice) => choice !== 'none');

export function QuestionsDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const date = useToday();
  const held = inForce(useRecords('nutritionAnswers'), date);
  const cautions: Choice[] = held?.cautions.length === 0 ? ['none'] : (held?.cautions ?? []);
  const form = useForm({
    initialValues: { activity: held?.activity ?? 'light', cautions },
    schema: nutritionAnswersSchema,
    // Ticking nothing is not a no.
    prepare: (input, { cautions: chosen }) => ({
      ...input,
      date,
      cautions: chosen.length > 0 ? chosen.filter((choice) => choice !== 'none') : undefined,
    }),
    onSubmit: (value) => store.save({ type: 'nutritionAnswers', value }).then(onClose),
  });
  return (
    <FormDialog title={t('meals.questions.title')} form={form} onClose={onClose}>
      <ChooseMany
        value={form.values.cautions}
        onChange={(chosen) => form.set('cautions', exclusive(chosen))}
        error={form.field('cautions').error && t('meals.questions.chooseCaution')}
        label={t('meals.questions.cautions')}
        hint={t('meals.questions.cautionsHint')}
        options={CHOICES.map((value) => ({ value, title: t(`meals.questions.caution.${value}`) }))}
      />
      <ChooseOne
        {...form.field('activity')}
        label={t('meals.questions.activity')}
        options={ACTIVITY_LEVELS.map((value) => ({
          value,
          title: t(`meals.questions.level.${value}`),
          detail: t(`meals.questions.levelDetail.${value}`),
        }))}
      />
      <FormProblem form={form} />
    </FormDialog>
  );
}
