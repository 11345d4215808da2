import type { z } from 'zod';
import type { ImportProblemCode } from './imports/problems';

/** Every reason for which input is refused. `locales/en/problems.ts` words each one. */
export type ProblemCode =
  | ImportProblemCode
  | 'required'
  | 'invalid'
  | 'notANumber'
  | 'notWhole'
  | 'outOfRange'
  | 'tooShort'
  | 'tooLong'
  | 'tooFew'
  | 'tooMany'
  | 'invalidEmail'
  | 'invalidDate'
  | 'invalidTime'
  | 'passwordTooLong'
  | 'futureDate'
  | 'pastDate'
  | 'endsBeforeStart'
  | 'adultsOnly'
  | 'targetEqualsStart'
  | 'targetTooLow'
  | 'deadlineTooSoon'
  | 'oneWeightGoal'
  | 'goalAchieved'
  | 'unknownExercise'
  | 'rangeOutOfOrder'
  | 'afterLastWeek'
  | 'oneWorkoutADay'
  | 'exerciseTitleTaken'
  | 'ownVariation'
  | 'kindFixed'
  | 'badgeTitleTaken'
  | 'badgeRuleTaken'
  | 'badgeRuleFixed'
  | 'tooManyBadges'
  | 'videoTooLarge'
  | 'videoTooLong'
  | 'notAVideo'
  | 'videoDamaged'
  | 'videoHasNoPicture'
  | 'videoFormat'
  | 'videoIsHevc'
  | 'photoTooLarge'
  | 'photoTooManyPixels'
  | 'notAPhoto'
  | 'tooFarAhead'
  | 'timeTaken'
  | 'slotTaken'
  | 'slotBooked'
  | 'alreadyBooked'
  | 'alreadyStarted'
  | 'roomNotOpen'
  | 'roomClosed'
  | 'notStarted'
  | 'notBothJoined'
  | 'notEnded'
  | 'classFull'
  | 'emptyPost'
  | 'communityNameTaken'
  | 'deviceFull'
  | 'planRunning'
  | 'nothingFits'
  | 'readOnly'
  | 'notFound'
  | 'forbidden'
  | 'unauthorized'
  | 'wrongCredentials'
  | 'wrongPassword'
  | 'linkExpired'
  | 'deactivated'
  | 'noCoach'
  | 'emailTaken'
  | 'alreadyOnboarded'
  | 'lastAdmin'
  | 'exportFailed'
  | 'rateLimited'
  | 'malformedRequest'
  | 'requestTooLarge'
  | 'requestTooComplex'
  | 'headersTooLarge'
  | 'recordsFull'
  | 'mediaFull'
  | 'tooManyGoals'
  | 'tooManyHabits'
  | 'unsupportedVersion'
  | 'serverError'
  | 'offline'
  | 'timeout'
  | 'storageFailed';

/** What a limit measures, so that it can be shown in the reader's own units. */
export type Quantity = 'bodyWeight' | 'load' | 'girth' | 'height';

export interface ProblemParams {
  min?: number;
  max?: number;
  quantity?: Quantity;
  date?: string;
  /** Where in a file, and what was found there. */
  line?: number;
  found?: string;
}

export interface Problem {
  code: ProblemCode;
  /** A dotted path into the input, such as `sets.2.reps`. */
  field?: string;
  params?: ProblemParams;
}

export class ProblemError extends Error {
  constructor(readonly problem: Problem) {
    super(problem.field ? `${problem.code}: ${problem.field}` : problem.code);
  }
}

export function refuse(code: ProblemCode, field?: string, params?: ProblemParams): never {
  throw new ProblemError({ code, field, params });
}

/** Options for a zod refinement that fails with one of our own problems. */
export function failsWith(code: ProblemCode, params?: ProblemParams): { params: Problem; abort: true } {
  return { params: { code, params }, abort: true };
}

function reasonFor(issue: z.core.$ZodIssue): Problem {
  if (issue.code === 'custom') return (issue.params as Problem | undefined) ?? { code: 'invalid' };
  if (issue.input === undefined || issue.input === null || issue.input === '') return { code: 'required' };
  switch (issue.code) {
    case 'invalid_type':
      if (issue.expected === 'int') return { code: 'notWhole' };
      return { code: issue.expected === 'number' ? 'notANumber' : 'invalid' };
    case 'too_small':
      if (issue.origin !== 'string' && issue.origin !== 'array') return { code: 'invalid' };
      return {
        code: issue.origin === 'array' ? 'tooFew' : 'tooShort',
        params: { min: Number(issue.minimum) },
      };
    case 'too_big':
      if (issue.origin !== 'string' && issue.origin !== 'array') return { code: 'invalid' };
      return {
        code: issue.origin === 'array' ? 'tooMany' : 'tooLong',
        params: { max: Number(issue.maximum) },
      };
    case 'invalid_format':
      if (issue.format === 'time') return { code: 'invalidTime' };
      if (issue.format === 'email') return { code: 'invalidEmail' };
      return { code: issue.format === 'date' ? 'invalidDate' : 'invalid' };
    default:
      return { code: 'invalid' };
  }
}

export type Checked<T> = { ok: true; value: T } | { ok: false; problems: [Problem, ...Problem[]] };

export function check<T>(schema: z.ZodType<T>, input: unknown): Checked<T> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { ok: true, value: result.data };
  const [first = { code: 'invalid' }, ...rest] = result.error.issues.map((issue): Problem => ({
    ...reasonFor(issue),
    field: issue.path.join('.') || undefined,
  }));
  return { ok: false, problems: [first, ...rest] };
}

export function parse<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = check(schema, input);
  if (!result.ok) throw new ProblemError(result.problems[0]);
  return result.value;
}

export function hasProblem(error: unknown, code: ProblemCode): boolean {
  return error instanceof ProblemError && error.problem.code === code;
}

/** For showing any failure: a fault that we did not foresee reads as ours. */
export function problemIn(error: unknown): Problem {
  return error instanceof ProblemError ? error.problem : { code: 'serverError' };
}

/** Whether trying again, with nothing changed, might work. */
export function isPassing({ code }: Problem): boolean {
  return ['offline', 'timeout', 'serverError', 'storageFailed'].includes(code);
}
