import { startTransition, useState } from 'react';
import { useToast, type Toast } from '@/context/toast';
import { isPassing, problemIn } from '@/domain/problem';
import { describeProblem } from '@/locales/describe-problem';
import { t } from '@/locales/i18n';

type Task = () => Promise<unknown>;

function runShowingFailure(task: Task, toast: (toast: Toast) => void): void {
  task().catch((error: unknown) => {
    const problem = problemIn(error);
    const retry = { title: t('common.retry'), onPress: () => runShowingFailure(task, toast) };
    toast({ failed: true, text: describeProblem(problem), action: isPassing(problem) ? retry : undefined });
  });
}

/** Starts a task from a press. A failure shows as a toast, with Retry where that could help. */
export function useRun(): (task: Task) => void {
  const toast = useToast();
  return (task) => runShowingFailure(task, toast);
}

/** Holds a `useOptimistic` value until `saving` ends. The saved value then takes over, so a failure undoes it. */
export function showWhile(saving: Promise<unknown>, show: () => void): void {
  startTransition(async () => {
    show();
    await Promise.allSettled([saving]);
  });
}

export interface Action {
  run(task: Task): void;
  busy: boolean;
}

/** The same, for a control that shows when it is busy. */
export function useAction(): Action {
  const run = useRun();
  const [running, setRunning] = useState(0);
  function counted(task: Task): Promise<unknown> {
    setRunning((count) => count + 1);
    return task().finally(() => setRunning((count) => count - 1));
  }
  return { run: (task) => run(() => counted(task)), busy: running > 0 };
}
