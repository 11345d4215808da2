import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FitReport } from '@/components/training/fit-report';
import { OutlinePreview } from '@/components/training/outline-preview';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { useExercises } from '@/context/catalogues';
import type { IsoDate } from '@/domain/calendar';
import { planFor, type RosterEntry } from '@/domain/training/assignment';
import type { ExerciseLookup } from '@/domain/training/exercise';
import { planClashes } from '@/domain/training/suitability';
import type { Template } from '@/domain/training/template';
import { describeReason } from '@/locales/fitting';
import { facts, titleOf } from '@/locales/prescription';
import { HealthFlagNotice } from '../members/intake-answers';
import { hasHealthFlag } from '../members/roster';

/** What is assigned, to whoever is chosen. */
export interface Terms {
  template: Template;
  startDate: IsoDate;
  fit: boolean;
}

interface Props {
  member: RosterEntry;
  terms: Terms;
}

export function reviewFit(
  member: RosterEntry,
  { template, startDate, fit }: Terms,
  exercises: ExerciseLookup,
) {
  const { intake } = member;
  const fitted = planFor(template, fit ? intake : null, startDate, exercises);
  const clashes = intake && !fit ? planClashes(template, intake, exercises) : [];
  const isTooHard = hasHealthFlag(member) && !template.gentle;
  return {
    fitted,
    clashes,
    isTooHard,
    needsLook: isTooHard || fitted.shortfalls.length + clashes.length > 0,
  };
}

/** Exactly what one member will get, and why it differs from the template. */
export function MemberFit({ member, terms }: Props): ReactNode {
  const { t } = useTranslation();
  const exercises = useExercises();
  const { intake } = member;
  const { startDate, fit } = terms;
  const { fitted, clashes, isTooHard } = reviewFit(member, terms, exercises);
  return (
    <>
      <HealthFlagNotice intake={intake} />
      {isTooHard && <Notice tone="danger" text={t('coach.notGentle')} />}
      {!intake && <Notice text={t('coach.noIntake')} />}
      {intake && fit && (
        <Section title={t('coach.changes')}>
          <FitReport fitted={fitted} />
        </Section>
      )}
      {clashes.map(({ exerciseId, clashes: reasons }) => (
        <Notice
          key={exerciseId}
          tone="danger"
          title={titleOf(exercises.get(exerciseId))}
          text={facts(...reasons.map(describeReason))}
        />
      ))}
      <Section title={t('coach.preview')}>
        <OutlinePreview outline={fitted.outline} startDate={startDate} />
      </Section>
    </>
  );
}

/** Sums that up in a word or two, and opens the whole review. */
export function FitButton({ member, terms }: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { fitted, needsLook } = reviewFit(member, terms, useExercises());

  function summary(): string {
    if (fitted.outline.workouts.length === 0) return t('coach.nothingFits');
    if (needsLook) return t('coach.needsLook');
    return terms.fit && member.intake
      ? t('coach.changeCount', { count: fitted.changes.length })
      : t('coach.asWritten');
  }

  const title = summary();
  return (
    <>
      <Button
        compact
        variant={needsLook ? 'danger' : 'quiet'}
        title={title}
        label={t('common.labelled', { label: title, value: member.name })}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={member.name} onClose={() => setOpen(false)}>
          <MemberFit member={member} terms={terms} />
        </Dialog>
      )}
    </>
  );
}
