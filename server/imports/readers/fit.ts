import { getFitSportName } from 'fit-file-parser/profile';
import { fitTimestampToUnixMilliseconds } from 'fit-file-parser/raw';
import type { Findings } from '../entries';
import { eachPaced } from '../pace';
import { addActivity } from './activity';
import { fitMessages, unsignedField } from './fit-messages';

// The session message and its fields, as the FIT profile numbers them.
const SESSION = 18;
const FIELDS = { startTime: 2, sport: 5, elapsedMs: 7, timerMs: 8, distanceCm: 9, calories: 11 };

/** A FIT file has no lines, so a session is reported by its position. */
export function readFit(bytes: Buffer, findings: Findings): Promise<void> {
  let position = 0;
  return eachPaced(fitMessages(bytes), (message) => {
    if (message.layout.number !== SESSION) return;
    const read = (name: keyof typeof FIELDS) => unsignedField(message, FIELDS[name]);
    const start = read('startTime');
    addActivity(findings, ++position, {
      sport: getFitSportName(read('sport')) ?? '',
      startedAt: start === undefined ? NaN : fitTimestampToUnixMilliseconds(start),
      seconds: (read('timerMs') ?? read('elapsedMs') ?? NaN) / 1000,
      distanceM: (read('distanceCm') ?? 0) / 100,
      caloriesKcal: read('calories') ?? 0,
    });
  });
}
