import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Field, FieldError } from '@/components/ui/field';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { TextField } from '@/components/ui/text-field';
import { keptWorkouts, type PlanDraft } from '@/domain/training/building/draft';
import { AS_TYPED, withReading } from '@/domain/training/building/numbers';
import { planSchema } from '@/domain/training/plan';
import { describeProblem } from '@/locales/describe-problem';
import { NumberBox } from './number-box';
import { TemplateTraits } from './template-traits';
import { useEditor } from './use-editor';
import { textError } from './wording';

export function PlanDetails({ tried, autoFocus }: { tried: boolean; autoFocus: boolean }): ReactNode {
  const { t } = useTranslation();
  const { draft, change, source } = useEditor();
  const [wantsMore, setWantsMore] = useState(false);
  const set = (values: Partial<PlanDraft>, typingIn?: string): void =>
    change((held) => ({ ...held, ...values }), { typingIn });
  const unread = draft.unread?.weeks;
  const leftOut = draft.workouts.length - keptWorkouts(draft).length;
  const descriptionError = textError('description', draft.description);
  const showsMore = wantsMore || Boolean(descriptionError);

  return (
    <Column gap="sm">
      <Row align="flex-start">
        <TextField
          grow
          autoFocus={autoFocus && !draft.title}
          label={t('builder.planTitle')}
          placeholder={t('builder.titleExample')}
          value={draft.title}
          onChangeText={(title) => set({ title }, 'title')}
          error={tried || draft.title.trim() ? textError('title', draft.title) : undefined}
        />
        <Field label={t('fields.weeks')}>
          <NumberBox
            label={t('fields.weeks')}
            value={draft.weeks}
            unread={unread}
            invalid={Boolean(unread)}
            schema={planSchema.shape.weeks}
            scale={AS_TYPED}
            onRead={(reading) => change((held) => withReading(held, 'weeks', reading), { typingIn: 'weeks' })}
            boxStyle={{ width: 72 }}
          />
        </Field>
      </Row>
      {unread && <FieldError text={describeProblem({ ...unread.problem, field: 'weeks' })} />}
      {leftOut > 0 && (
        <Notice tone="accent" text={t('builder.leftOut', { count: leftOut, weeks: draft.weeks })} />
      )}
      <Button
        compact
        variant="quiet"
        aria-expanded={showsMore}
        icon={showsMore ? 'chevron-up' : 'chevron-down'}
        title={t(source.live ? 'fields.description' : 'builder.moreDetails')}
        onPress={() => setWantsMore(!showsMore)}
        style={{ alignSelf: 'flex-start', paddingHorizontal: 0 }}
      />
      {showsMore && (
        <Column gap="lg">
          <TextField
            multiline
            label={t('fields.description')}
            value={draft.description}
            onChangeText={(description) => set({ description }, 'description')}
            error={descriptionError}
          />
          {!source.live && <TemplateTraits value={draft} onChange={set} />}
        </Column>
      )}
    </Column>
  );
}
