import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MacroFields, typeMacros } from '@/components/meals/macro-fields';
import { Button } from '@/components/ui/button';
import { FormDialog } from '@/components/ui/form-dialog';
import { FormProblem } from '@/components/ui/form-problem';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { useAccount } from '@/context/account';
import { useSubject } from '@/context/subject';
import type { IsoDate } from '@/domain/calendar';
import { MACROS } from '@/domain/nutrition/food';
import { coachKcal, coachTargetInputSchema, mealTipInputSchema } from '@/domain/nutrition/target-records';
import { inForce } from '@/domain/nutrition/targets';
import { useAction } from '@/hooks/use-action';
import { useForm } from '@/hooks/use-form';
import { useRecords } from '@/hooks/use-history';
import { useTargetOn } from '@/hooks/use-meals';
import { useToday } from '@/hooks/use-today';
import { formatDate } from '@/locales/dates';
import { formatKcal } from '@/locales/meals';
import { facts } from '@/locales/prescription';
import { memberKey } from '@/store/stay-fresh';

const targetSchema = coachTargetInputSchema.extend({ kcal: coachKcal });

function usePut(name: 'meal-target' | 'meal-tip', onDone: () => void): (body: object) => Promise<void> {
  const { api, queries } = useAccount();
  const { userId } = useSubject();
  return async (body) => {
    await api.request('PUT', `/members/${userId}/${name}`, body);
    await queries.invalidateQueries({ queryKey: memberKey(userId) });
    onDone();
  };
}

/** Why a lower target would not be used. */
export function Cautions(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const answers = inForce(useRecords('nutritionAnswers'), today);
  const setKcal = inForce(useRecords('coachTarget'), today)?.kcal;
  const target = useTargetOn(today);
  const [intake] = useRecords('intake');
  const text = facts(
    ...(answers?.cautions ?? []).map((caution) => t(`meals.questions.caution.${caution}`)),
    intake?.healthFlags.includes('pregnancy') && t('intake.health.pregnancy'),
  );
  if (answers && !text) return null;
  const limit = t(target ? 'meals.target.onlyHigher' : 'meals.target.noneYet');
  const unused = setKcal && !target?.setBy && t('meals.target.unused', { kcal: formatKcal(setKcal) });
  return (
    <Notice
      tone="accent"
      icon="medkit"
      title={text || t('meals.target.unansweredCoach')}
      text={unused ? `${limit} ${unused}` : limit}
    />
  );
}

export function SetTargetDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const target = useTargetOn(today);
  const set = inForce(useRecords('coachTarget'), today);
  const put = usePut('meal-target', onClose);
  const { run, busy } = useAction();
  const form = useForm({
    initialValues: { kcal: String(set?.kcal ?? target?.kcal ?? ''), ...typeMacros(set) },
    schema: targetSchema,
    numbers: ['kcal', ...MACROS],
    onSubmit: put,
  });
  return (
    <FormDialog title={t('meals.target.set')} form={form} onClose={onClose}>
      <Cautions />
      <TextField
        {...form.text('kcal')}
        autoFocus
        selectTextOnFocus
        label={t('fields.kcal')}
        hint={t('meals.target.setHint')}
        suffix={t('units.symbol.kcal')}
        inputMode="numeric"
      />
      <MacroFields form={form} hint={t('meals.target.setMacrosHint')} />
      <FormProblem form={form} />
      {set?.kcal ? (
        <Button
          compact
          variant="secondary"
          title={t('meals.target.useAutomatic')}
          busy={busy}
          onPress={() => run(() => put({ kcal: null }))}
        />
      ) : null}
    </FormDialog>
  );
}

export function TipDialog({ date, onClose }: { date: IsoDate; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const tip = useRecords('mealTip').find((held) => held.date === date);
  const form = useForm({
    initialValues: { body: tip?.body ?? '' },
    schema: mealTipInputSchema,
    prepare: (input) => ({ ...input, date }),
    onSubmit: usePut('meal-tip', onClose),
  });
  return (
    <FormDialog title={t('meals.tips.write')} form={form} onClose={onClose}>
      <TextField
        {...form.text('body')}
        onSubmitEditing={undefined}
        autoFocus
        multiline
        label={t('meals.tips.label')}
        hint={tip ? t('history.clearToRemove') : t('meals.tips.hint', { date: formatDate(date, 'long') })}
      />
      <FormProblem form={form} />
    </FormDialog>
  );
}
