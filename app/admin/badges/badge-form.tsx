import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ChooseOne } from '@/components/ui/choices';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { FormProblem } from '@/components/ui/form-problem';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Select } from '@/components/ui/select';
import { TextField } from '@/components/ui/text-field';
import { useToast } from '@/context/toast';
import { badgeDetailsSchema, TIERS } from '@/domain/badges/badge';
import { checkBadge, isRuleFixed, type ManagedBadge } from '@/domain/badges/editing';
import { MEASURES, ruleSchema, VOCABULARY } from '@/domain/badges/rule';
import { useAction } from '@/hooks/use-action';
import { useForm } from '@/hooks/use-form';
import { useUnits } from '@/hooks/use-history';
import { BadgePreview } from './badge-preview';
import { typedRule, unitOf, validRule, valuesOf } from './badge-values';
import { useSaveBadge } from './use-managed-badges';

// Flat, so that a fault in the rule lands beside its own field.
const formSchema = badgeDetailsSchema
  .omit({ rule: true })
  .extend(ruleSchema.shape)
  .transform(({ title, tier, ...rule }) => ({ title, tier, rule }));

function RetireButton({ badge: { id, retired } }: { badge: ManagedBadge }): ReactNode {
  const { t } = useTranslation();
  const save = useSaveBadge();
  const { run, busy } = useAction();
  const [asking, setAsking] = useState(false);
  const toggle = (): void =>
    run(() => save(`${id}/retired`, { retired: !retired }).then(() => setAsking(false)));
  if (retired)
    return <Button grow variant="secondary" busy={busy} title={t('badges.admin.restore')} onPress={toggle} />;
  return (
    <>
      <Button grow variant="secondary" title={t('badges.admin.retire')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          busy={busy}
          title={t('badges.admin.retireTitle')}
          text={t('badges.admin.retireText')}
          confirmTitle={t('badges.admin.retire')}
          onConfirm={toggle}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

interface Props {
  /** With an id that is not in `all`, it adds a badge. */
  id: string;
  all: ManagedBadge[];
}

export function BadgeForm({ id, all }: Props): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const units = useUnits();
  const save = useSaveBadge();
  const saved = all.find((badge) => badge.id === id);
  const isFixed = saved !== undefined && isRuleFixed(saved);
  const initialValues = valuesOf(saved, units);
  const form = useForm({
    initialValues,
    units,
    schema: formSchema,
    prepare: (input, values) => ({ ...input, ...(isFixed ? saved.rule : typedRule(values, saved, units)) }),
    rules: (details) => checkBadge(details, all, saved),
    async onSubmit(details) {
      const { title } = await save(id, details);
      toast({ text: t(saved ? 'badges.admin.saved' : 'badges.admin.added', { title }) });
    },
  });
  const { title, tier } = form.values;
  const rule = isFixed ? saved.rule : typedRule(form.values, saved, units);
  const { measure } = rule;
  const unit = unitOf(measure, units);
  const isUnsaved =
    title.trim() !== initialValues.title ||
    tier !== initialValues.tier ||
    rule.atLeast !== saved?.rule.atLeast ||
    measure !== initialValues.measure;

  return (
    <Screen
      title={saved?.title ?? t('badges.admin.addTitle')}
      footer={
        <>
          {saved && <RetireButton badge={saved} />}
          <Button grow title={t('common.save')} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <BadgePreview
        title={title.trim()}
        tier={tier}
        measure={measure}
        rule={validRule(rule)}
        holders={isFixed ? saved.holders : undefined}
      />
      {saved?.retired && <Notice tone="accent" text={t('badges.retiredText')} />}
      <TextField {...form.text('title')} label={t('fields.title')} />
      {isFixed ? (
        <Notice
          icon="lock-closed"
          text={t(saved.builtIn ? 'badges.admin.builtIn' : 'problems.badgeRuleFixed')}
        />
      ) : (
        <>
          <Select
            {...form.field('measure')}
            label={t('fields.measure')}
            hint={t(`badges.detail.${measure}`)}
            options={MEASURES.map((value) => ({ value, title: t(`badges.measure.${value}`) }))}
          />
          <TextField
            {...form.text('atLeast')}
            label={t('fields.atLeast')}
            inputMode={VOCABULARY[measure].isAmount ? 'decimal' : 'numeric'}
            suffix={unit && t(`units.symbol.${unit}`)}
          />
        </>
      )}
      <ChooseOne
        {...form.field('tier')}
        look="pills"
        label={t('fields.tier')}
        options={TIERS.map((value) => ({ value, title: t(`badges.tier.${value}`) }))}
      />
      <FormProblem form={form} />
      <LeaveGuard unsaved={isUnsaved} />
    </Screen>
  );
}
