import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FitReport } from '@/components/training/fit-report';
import { OutlinePreview } from '@/components/training/outline-preview';
import { Chip } from '@/components/ui/chip';
import { Dialog } from '@/components/ui/dialog';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { useExercises } from '@/context/catalogues';
import type { IsoDate } from '@/domain/calendar';
import { planFor, type RosterEntry } from '@/domain/training/assignment';
import { planClashes } from '@/domain/training/suitability';
import type { Template } from '@/domain/training/template';
import { describeReason } from '@/locales/fitting';
import { facts, titleOf } from '@/locales/prescription';
import { HealthFlagNotice } from '../members/intake-answers';
import { hasHealthFlag } from '../members/roster';

interface Props {
  member: RosterEntry;
  template: Template;
  startDate: IsoDate;
  fit: boolean;
}

export function reviewFit(
  { member, template, startDate, fit }: Props,
  exercises: ReturnType<typeof useExercises>,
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
export function MemberFit(props: Props): ReactNode {
  const { t } = useTranslation();
  const exercises = useExercises();
  const {
    member: { intake },
    startDate,
    fit,
  } = props;
  const { fitted, clashes, isTooHard } = reviewFit(props, exercises);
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

/** One line of a bulk assignment, which opens the whole review. */
export function MemberFitRow(props: Props): ReactNode {
  const { t } = useTranslation();
  const exercises = useExercises();
  const [open, setOpen] = useState(false);
  const { member, fit } = props;
  const {
    fitted: { outline, changes },
    isTooHard,
    needsLook,
  } = reviewFit(props, exercises);
  return (
    <>
      <ListRow
        title={member.name}
        detail={
          outline.workouts.length === 0
            ? t('coach.nothingFits')
            : fit && member.intake
              ? t('coach.changeCount', { count: changes.length })
              : t('coach.asWritten')
        }
        trailing={
          needsLook && <Chip tone="danger" text={t(isTooHard ? 'coach.healthFlag' : 'coach.needsLook')} />
        }
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={member.name} onClose={() => setOpen(false)}>
          <MemberFit {...props} />
        </Dialog>
      )}
    </>
  );
}
