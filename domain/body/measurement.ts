import { z } from 'zod';
import { compareText, daysBetween, type IsoDate } from '../calendar';
import { groupBy, oncePerList } from '../collections';
import { amount, BODY_WEIGHT_KG, GIRTH_CM, instant, isoDate, isWithin, type Limits } from '../fields';
import { refuse } from '../problem';
import { defineRecord, refuseFuture, type WithId } from '../records/definition';
import { EPSILON } from '../units/convert';

export const GIRTHS = ['waist', 'hips', 'chest', 'arm'] as const;
export const MEASUREMENT_KINDS = ['weight', ...GIRTHS] as const;
export type MeasurementKind = (typeof MEASUREMENT_KINDS)[number];

const measurementSchema = z.object({
  date: isoDate,
  kind: z.enum(MEASUREMENT_KINDS),
  valueMetric: z.number().describe('25–350 kg for a weight, and 20–250 cm for a girth.'),
  source: z.enum(['manual', 'import']).default('manual'),
  takenAt: instant.optional().describe('Defaults to when it was first saved.'),
});
type MeasurementInput = z.output<typeof measurementSchema>;
export type Measurement = Required<MeasurementInput>;

const limitsOf = (kind: MeasurementKind): Limits => (kind === 'weight' ? BODY_WEIGHT_KG : GIRTH_CM);

/** What she types for a measurement of that kind. */
export const measurementEntrySchema = (kind: MeasurementKind) =>
  z.object({ date: isoDate, valueMetric: amount(limitsOf(kind)) });

export const measurement = defineRecord<MeasurementInput, Measurement>({
  schema: measurementSchema,
  writer: 'owner',
  sharedWithCoach: true,
  settle(input, context) {
    const limits = limitsOf(input.kind);
    if (!isWithin(input.valueMetric, limits)) refuse('outOfRange', 'valueMetric', limits);
    refuseFuture(input.date, context);
    const takenAt = input.takenAt ?? context.current?.takenAt ?? new Date(context.editedAt).toISOString();
    return { ...input, takenAt };
  },
});

const byKind = oncePerList((measurements: readonly WithId<Measurement>[]) =>
  groupBy(
    [...measurements].sort(
      (a, b) => compareText(a.date, b.date) || compareText(a.takenAt, b.takenAt) || compareText(a.id, b.id),
    ),
    ({ kind }) => kind,
  ),
);

/** Oldest first: by date, then by time taken. The id settles a tie the same way on every device. */
export function measurementsOf<T extends WithId<Measurement>>(
  measurements: readonly T[],
  wanted: MeasurementKind,
): T[] {
  return (byKind(measurements).get(wanted)?.slice() ?? []) as T[];
}

export const weighInsOf = <T extends WithId<Measurement>>(measurements: readonly T[]): T[] =>
  measurementsOf(measurements, 'weight');

const SURPRISING_CHANGE = 0.05;

/** A weigh-in from the week before `date` that is so far from this one that either may be a slip. */
export function surprisingNeighbour<T extends Measurement>(
  weighIns: readonly T[],
  { date, weightKg }: { date: IsoDate; weightKg: number },
): T | undefined {
  return weighIns.findLast((other) => {
    const age = daysBetween(other.date, date);
    return age >= 0 && age <= 7 && Math.abs(weightKg / other.valueMetric - 1) > SURPRISING_CHANGE + EPSILON;
  });
}
