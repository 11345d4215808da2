import { lowestHealthyWeightKg } from '../../body/bmi';
import { measurementsOf, weighInsOf } from '../../body/measurement';
import { isInBand } from '../../goals/progress';
import { reader, tally, type Course, type Step } from './course';
import { nthOfEachWeek } from './weeks';

/** The way to the next badge is measured from her latest entry. */
const fromLatest = (steps: Step[]): Course => ({ steps, now: Math.max(0, steps.at(-1)?.value ?? 0) });

export const weighInWeeks = reader(['measurement'], ({ measurement }) =>
  tally(nthOfEachWeek(weighInsOf(measurement), 1)),
);

export const weightLostPercent = reader(['profile', 'measurement'], ({ profile: [profile], measurement }) => {
  if (!profile?.baseline) return { steps: [] };
  const { baseline } = profile;
  const weighIns = weighInsOf(measurement);
  const startKg = weighIns.find(({ id }) => id === baseline.measurementId)?.valueMetric ?? baseline.weightKg;
  const floorKg = lowestHealthyWeightKg(profile.heightCm);
  return fromLatest(
    weighIns
      .filter(({ date, valueMetric }) => date >= baseline.date && valueMetric >= floorKg)
      .map((log) => ({ value: (1 - log.valueMetric / startKg) * 100, log })),
  );
});

export const waistLostCm = reader(['profile', 'measurement'], ({ profile: [profile], measurement }) => {
  const waists = measurementsOf(measurement, 'waist').filter(
    ({ date }) => date >= (profile?.baseline?.date ?? ''),
  );
  const startCm = waists[0]?.valueMetric ?? 0;
  return fromLatest(waists.map((log) => ({ value: startCm - log.valueMetric, log })));
});

/** One weigh-in in the band settles a week, and a new target starts the next day, so neither can be undone. */
export const maintenanceWeeks = reader(['goal', 'measurement'], ({ goal, measurement }) => {
  const goals = goal.filter(({ maintains }) => maintains);
  const inBand = measurement.filter(({ date, valueMetric }) =>
    goals.some(
      (held) =>
        date >= held.startDate &&
        isInBand(held.earlierTargets.find(({ changedOn }) => date <= changedOn) ?? held, valueMetric),
    ),
  );
  return tally(nthOfEachWeek(weighInsOf(inBand), 1));
});
