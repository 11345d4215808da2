import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/context/toast';
import { isPassing, problemIn } from '@/domain/problem';
import { describeProblem } from '@/locales/describe-problem';

export interface Action {
  /** Starts a task from a press. A failure shows as a toast, with Retry where that could help. */
  run(task: () => Promise<unknown>): void;
  busy: boolean;
}

export function useAction(): Action {
  const { t } = useTranslation();
  const toast = useToast();
  const [running, setRunning] = useState(0);

  function run(task: () => Promise<unknown>): void {
    setRunning((count) => count + 1);
    task()
      .catch((error: unknown) => {
        const problem = problemIn(error);
        const action = isPassing(problem)
          ? { title: t('common.retry'), onPress: () => run(task) }
          : undefined;
        toast({ failed: true, text: describeProblem(problem), action });
      })
      .finally(() => setRunning((count) => count - 1));
  }

  return { run, busy: running > 0 };
}
