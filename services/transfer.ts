import { refuse } from '@/domain/problem';
import { TIMEOUT_MS } from './http';

export interface Transfer {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(fraction: number): void;
}

// Bytes that count as sent may still be leaving the device's buffers, so a pause gets longer than a call does.
export const STALL_MS = 2 * TIMEOUT_MS;

/** Lets a transfer take as long as it needs, but times it out once it stops moving. */
export async function whileMoving<T>(outer: Transfer, task: (transfer: Transfer) => Promise<T>): Promise<T> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, STALL_MS);
  if (outer.signal.aborted) abort();
  outer.signal.addEventListener('abort', abort);

  function onProgress(fraction: number): void {
    clearTimeout(timer);
    timer = setTimeout(abort, STALL_MS);
    outer.onProgress(fraction);
  }

  try {
    return await task({ signal: controller.signal, onProgress });
  } catch (error) {
    if (controller.signal.aborted && !outer.signal.aborted) refuse('timeout');
    throw error;
  } finally {
    clearTimeout(timer);
    outer.signal.removeEventListener('abort', abort);
  }
}
