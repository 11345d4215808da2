import { getFitSportName } from 'fit-file-parser/profile';
import {
  FitMessageReaderError,
  fitTimestampToUnixMilliseconds,
  readFitMessages,
  readFitUnsignedField,
  type FitRawMessage,
} from 'fit-file-parser/raw';
import { refuse } from '@/domain/problem';
import type { Findings } from '../entries';
import { addActivity } from './activity';

const SESSION = 18;

/** The session message's fields, as the FIT profile has them: number, base type and size. */
const FIELDS = {
  startTime: [2, 6, 4],
  sport: [5, 0, 1],
  elapsedMs: [7, 6, 4],
  timerMs: [8, 6, 4],
  distanceCm: [9, 6, 4],
  calories: [11, 4, 2],
} as const;

export const isFit = (bytes: Buffer): boolean => bytes.toString('latin1', 8, 12) === '.FIT';

function sessionsIn(bytes: Buffer): FitRawMessage[] {
  try {
    // Only sessions are decoded, and not the thousands of track points.
    return readFitMessages(bytes, { messageNumbers: [SESSION] }).messages;
  } catch (error) {
    if (error instanceof FitMessageReaderError) refuse('fileDamaged', 'file');
    throw error;
  }
}

/** A FIT file has no lines, so a session is reported by its position. */
export function readFit(bytes: Buffer, findings: Findings): void {
  for (const [index, { fields, littleEndian }] of sessionsIn(bytes).entries()) {
    function read(name: keyof typeof FIELDS): number | undefined {
      const [number, baseType, size] = FIELDS[name];
      const field = fields.find(({ fieldNumber }) => fieldNumber === number);
      return readFitUnsignedField(field, baseType, size, littleEndian);
    }
    const start = read('startTime');
    addActivity(findings, index + 1, {
      sport: getFitSportName(read('sport')) ?? '',
      startedAt: start === undefined ? NaN : fitTimestampToUnixMilliseconds(start),
      seconds: (read('timerMs') ?? read('elapsedMs') ?? NaN) / 1000,
      distanceM: (read('distanceCm') ?? 0) / 100,
      caloriesKcal: read('calories') ?? 0,
    });
  }
}
