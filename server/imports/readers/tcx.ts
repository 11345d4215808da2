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

// The parser holds every open tag, and all that it has read since the last.
const MOST_DEPTH = 30;
const MOST_BETWEEN_TAGS = 200_000;

export const isTcx = (text: string): boolean => /<(\w+:)?TrainingCenterDatabase\b/.test(text.slice(0, 4096));

export async function readTcx(text: string, timeZone: string, findings: Findings): Promise<void> {
  const parser = new SaxesParser();
  const path: string[] = [];
  let activity: (Activity & { line: number }) | undefined;
  let content = '';
  let sinceTag = 0;
  const broken = (): never => refuse('brokenXml', 'file', { line: parser.line });

  parser.on('opentag', ({ name, attributes }) => {
    const tag = name.slice(name.indexOf(':') + 1);
    if (path.push(tag) > MOST_DEPTH) broken();
    content = '';
    sinceTag = 0;
    if (tag === 'Activity') {
      const totals = { seconds: 0, distanceM: 0, caloriesKcal: 0 };
      activity = { ...totals, line: parser.line, sport: attributes.Sport ?? '', startedAt: NaN };
    } else if (tag === 'Lap' && activity && attributes.StartTime) {
      activity.startedAt ||= DateTime.fromISO(attributes.StartTime.trim(), {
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
  parser.on('error', broken);

  // Strava's files start with spaces, which XML forbids before its declaration.
  await eachPaced(piecesOf(text.trim()), (piece) => {
    if ((sinceTag += piece.length) > MOST_BETWEEN_TAGS) broken();
    parser.write(piece);
  });
  parser.close();
}
