import { DateTime } from 'luxon';
import { SaxesParser } from 'saxes';
import { refuse } from '@/domain/problem';
import type { Findings } from '../entries';
import { eachPaced, piecesOf } from '../pace';
import { addActivity, type Activity } from './activity';

const LAP_TOTALS = new Map<string, 'seconds' | 'distanceM' | 'caloriesKcal'>([
  ['TotalTimeSeconds', 'seconds'],
  ['DistanceMeters', 'distanceM'],
  ['Calories', 'caloriesKcal'],
]);

export const isTcx = (text: string): boolean => /<(\w+:)?TrainingCenterDatabase\b/.test(text.slice(0, 4096));

export async function readTcx(text: string, timeZone: string, findings: Findings): Promise<void> {
  const parser = new SaxesParser();
  const path: string[] = [];
  let activity: (Activity & { line: number }) | undefined;
  let content = '';

  parser.on('opentag', ({ name, attributes }) => {
    const tag = name.slice(name.indexOf(':') + 1);
    path.push(tag);
    content = '';
    if (tag === 'Activity') {
      const totals = { seconds: 0, distanceM: 0, caloriesKcal: 0 };
      activity = { ...totals, line: parser.line, sport: attributes.Sport ?? '', startedAt: NaN };
    } else if (tag === 'Lap' && activity) {
      activity.startedAt ||= DateTime.fromISO(attributes.StartTime?.trim() ?? '', {
        zone: timeZone,
      }).toMillis();
    }
  });
  for (const event of ['text', 'cdata'] as const) parser.on(event, (part) => (content += part));
  parser.on('closetag', () => {
    const tag = path.pop() ?? '';
    // Track points have a distance too, which is a running total.
    const total = path.at(-1) === 'Lap' && LAP_TOTALS.get(tag);
    if (activity && total) activity[total] += Number(content);
    if (activity && tag === 'Activity') {
      addActivity(findings, activity.line, activity);
      activity = undefined;
    }
  });
  parser.on('error', () => refuse('brokenXml', 'file', { line: parser.line }));

  // Strava's files start with spaces, which XML forbids before its declaration.
  await eachPaced(piecesOf(text.trimStart()), (piece) => void parser.write(piece));
  parser.close();
}
