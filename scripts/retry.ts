import { setTimeout as sleep } from 'node:timers/promises';

/** Tries until `attempt` stops throwing. The limit only keeps a failure from hanging. */
export async function retry<T>(attempt: () => T | Promise<T>, limitMs = 60_000): Promise<T> {
  const deadline = Date.now() + limitMs;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(50);
    }
  }
}
