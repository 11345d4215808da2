import { ProblemError, type Problem } from '@/domain/problem';

const ACK_DEADLINE_MS = 15_000;

export interface Acks {
  waitFor(clientId: string): Promise<void>;
  /** Without a problem, it was acked. */
  answer(clientId: string, problem?: Problem): void;
  failAll(problem: Problem): void;
}

/** The messages that have been sent and not yet answered. */
export function createAcks(onSilence: () => void): Acks {
  const waiting = new Map<string, (problem?: Problem) => void>();
  return {
    waitFor: (clientId) =>
      new Promise((resolve, reject) => {
        const deadline = setTimeout(() => {
          settle({ code: 'timeout' });
          onSilence();
        }, ACK_DEADLINE_MS);
        function settle(problem?: Problem): void {
          clearTimeout(deadline);
          waiting.delete(clientId);
          if (problem) reject(new ProblemError(problem));
          else resolve();
        }
        waiting.set(clientId, settle);
      }),
    answer: (clientId, problem) => waiting.get(clientId)?.(problem),
    failAll: (problem) => waiting.forEach((settle) => settle(problem)),
  };
}
