import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { HEARTBEAT_MS } from '@/domain/meetings/room';
import { refuse } from '@/domain/problem';
import { createLocalCallService } from './call-service';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function call() {
  const line = { sent: [], states: [], answer: async () => undefined };
  const request = async (method, path) => {
    line.sent.push(`${method} ${path.split('/')[2]}`);
    return line.answer();
  };
  const service = createLocalCallService(request, (listener) => {
    line.connectionChanged = listener;
    return () => undefined;
  });
  service.onState(({ status, problem }) => line.states.push(problem ? `${status} ${problem.code}` : status));
  return { line, service };
}

test('it keeps her place with a heartbeat until she leaves', async () => {
  const { line, service } = call();
  await service.join('a');
  await vi.advanceTimersByTimeAsync(2 * HEARTBEAT_MS);
  await service.leave();
  await vi.advanceTimersByTimeAsync(2 * HEARTBEAT_MS);
  expect(line.sent).toEqual(['PUT a', 'PUT a', 'PUT a', 'DELETE a']);
  expect(line.states).toEqual(['joining', 'connected', 'idle']);
});

test('it says when she is offline, and steps back in as the connection returns', async () => {
  const { line, service } = call();
  await service.join('a');
  for (const answer of [() => refuse('offline'), () => undefined]) {
    line.answer = answer;
    line.connectionChanged();
    await vi.advanceTimersByTimeAsync(0);
  }
  expect(line.states).toEqual(['joining', 'connected', 'waiting offline', 'connected']);
});

test('a full class is not tried again behind her back', async () => {
  const { line, service } = call();
  line.answer = () => refuse('classFull');
  await service.join('a');
  await vi.advanceTimersByTimeAsync(3 * HEARTBEAT_MS);
  expect([line.sent, line.states]).toEqual([['PUT a'], ['joining', 'refused classFull']]);
});

test('a slow join finishes before the leave that follows it, and reports nothing', async () => {
  const { line, service } = call();
  line.answer = () => new Promise((resolve) => setTimeout(resolve, 500));
  void service.join('a');
  await vi.advanceTimersByTimeAsync(0);
  void service.join('b');
  await vi.advanceTimersByTimeAsync(499);
  expect(line.sent).toEqual(['PUT a']);
  await vi.advanceTimersByTimeAsync(1001);
  expect(line.sent).toEqual(['PUT a', 'DELETE a', 'PUT b']);
  expect(line.states).toEqual(['joining', 'idle', 'joining', 'connected']);
});
