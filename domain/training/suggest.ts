import { compareText } from '../calendar';
import { groupBy, sum } from '../collections';
import { estimateMinutes } from './estimate';
import type { Exercise, ExerciseLookup, Joint } from './exercise';
import { clashesOf, type Clash } from './fitting/clashes';
import { levelRank } from './fitting/equivalents';
import type { Intake } from './intake';
import type { Template } from './template';

/** In the order that they are listed. Those from `needsEquipment` on are cautions. */
export const REASON_CODES = [
  'nextStep',
  'menopause',
  'gentle',
  'kindToJoints',
  'usesEquipment',
  'noEquipment',
  'rightLevel',
  'fitsDays',
  'fitsTime',
  'needsEquipment',
  'aboveLevel',
  'doneBefore',
] as const;
export type ReasonCode = (typeof REASON_CODES)[number];

export interface Suggestion {
  template: Template;
  reasons: ReasonCode[];
}

/** Points for or against a plan, and the reason to show if there is one. */
type Mark = [points: number, reason?: ReasonCode | false];

const WEIGHT_BEARING: readonly Joint[] = ['lowerBack', 'hip', 'knee', 'ankle'];

/** A ladder: gentle beginner 0, beginner 1, intermediate 2, advanced 3. */
const stepOf = ({ level, gentle }: Template): number => levelRank(level) + (gentle ? 0 : 1);

/** One entry for each time that it is done, so that shares are shares of the work. */
function mainExercises({ workouts }: Template, exercises: ExerciseLookup): Exercise[] {
  return workouts.flatMap(({ items }) =>
    items.flatMap(({ exerciseId, section }) => (section === 'main' && exercises.get(exerciseId)) || []),
  );
}

function marksForIntake(
  template: Template,
  main: Exercise[],
  intake: Intake,
  exercises: ExerciseLookup,
): Mark[] {
  const { workouts, weeks, focus } = template;
  const uses = [...groupBy(main, (exercise) => exercise)].map(([exercise, times]) => ({
    exercise,
    share: times.length / main.length,
  }));
  const shareWhere = (test: (exercise: Exercise) => boolean) =>
    sum(uses.map(({ exercise, share }) => (test(exercise) ? share : 0)));
  const shareClashing = (type: Clash['type']) =>
    shareWhere((exercise) => clashesOf(exercise, intake).some((clash) => clash.type === type));
  const lacking = shareClashing('equipment');
  // Nearly everyone has a chair, so owning one says nothing about what she wants.
  const kitUsed = intake.equipment.filter(
    (piece) => piece !== 'chair' && shareWhere(({ equipment }) => equipment.includes(piece)) > 0,
  );
  const daysShort = Math.max(0, Math.round(workouts.length / weeks) - intake.weekdays.length);
  const minutes = workouts.map(({ items }) => estimateMinutes(items, exercises));
  const overrun = Math.max(0, sum(minutes) / minutes.length / intake.minutes - 1);
  const sparesJoints =
    focus === 'lowImpact' && intake.soreJoints.some((joint) => WEIGHT_BEARING.includes(joint));
  return [
    lacking > 0 ? [-2 - 12 * lacking, 'needsEquipment'] : [0],
    lacking === 0 && kitUsed.length > 0
      ? [2 + Math.min(2, kitUsed.length - 1) + 0.25 * Number(kitUsed.includes('dumbbells')), 'usesEquipment']
      : [0],
    [-3 * shareClashing('joint')],
    sparesJoints ? [2, 'kindToJoints'] : [0],
    focus === 'menopause' ? (intake.menopauseStage ? [3, 'menopause'] : [-4]) : [0],
    [-0.75 * daysShort, daysShort === 0 && 'fitsDays'],
    [-2 * overrun, Math.max(...minutes) <= intake.minutes && 'fitsTime'],
  ];
}

function marksForLevel(template: Template, intake: Intake | undefined, done: Template[]): Mark[] {
  const step = stepOf(template);
  const experience = levelRank(intake?.experience ?? 'beginner');
  const nextStep = Math.max(-1, ...done.map(stepOf)) + 1;
  const wanted = Math.max(nextStep, experience > 0 ? experience + 1 : 0);
  const isAbove = step > Math.max(wanted, experience + 1);
  const isRepeat = done.includes(template);
  const isNext = done.length > 0 && !isRepeat && step === nextStep;
  return [
    [
      -(done.length > 0 ? 2 : 1) * Math.abs(step - wanted),
      intake && template.level === intake.experience && 'rightLevel',
    ],
    isAbove ? [-6, 'aboveLevel'] : [0],
    isRepeat ? [-20, 'doneBefore'] : [0],
    isNext ? [1 + Number(done.some(({ focus }) => focus === template.focus)) / 2, 'nextStep'] : [0],
    // A short plan is the easiest to say yes to, and a longer one follows it.
    [((done.length > 0 ? 1 : -1) * template.weeks) / 100],
  ];
}

/** The best first. After a yes on the health screen, only gentle plans are offered. */
export function suggestPlans(
  templates: readonly Template[],
  intake: Intake | undefined,
  exercises: ExerciseLookup,
  finished: readonly { templateId: string | null }[] = [],
): Suggestion[] {
  const done = templates.filter(({ id }) => finished.some(({ templateId }) => templateId === id));
  const needsGentle = Boolean(intake?.healthFlags.length);
  return templates
    .filter(({ gentle }) => gentle || !needsGentle)
    .map((template) => {
      const main = mainExercises(template, exercises);
      const pieces = new Set(main.flatMap(({ equipment }) => equipment)).size;
      const isGentleStart = template.gentle && (needsGentle || (!intake && done.length === 0));
      const marks: Mark[] = [
        ...marksForLevel(template, intake, done),
        ...(intake
          ? marksForIntake(template, main, intake, exercises)
          : [[-Math.min(2, pieces * 0.5)] satisfies Mark]),
        isGentleStart ? [template.level === 'beginner' ? 3 : 0, 'gentle'] : [0],
        [0, pieces === 0 && 'noEquipment'],
      ];
      const reasons = REASON_CODES.filter((code) => marks.some(([, reason]) => reason === code));
      return { template, reasons, score: sum(marks.map(([points]) => points)) };
    })
    .sort((a, b) => b.score - a.score || compareText(a.template.title, b.template.title))
    .map(({ template, reasons }) => ({ template, reasons }));
}
