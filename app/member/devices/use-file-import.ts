import { useEffect, useRef, useState } from 'react';
import { useAccount } from '@/context/account';
import type { FileAnswers, FileReport } from '@/domain/imports/files';
import { problemIn, type Problem } from '@/domain/problem';
import { pickFile, sendFile, type PickedFile } from '@/services/file-import';

export type Question = keyof FileAnswers;

/** What she has chosen so far. It outlasts a failure, so that trying again asks nothing twice. */
export interface Attempt {
  file: PickedFile;
  answers: FileAnswers;
  preview: boolean;
}

export type Step =
  | { name: 'choosing' }
  | (Attempt &
      (
        | { name: 'sending'; fraction: number }
        | { name: 'asking'; question: Question }
        | { name: 'failed'; problem: Problem }
        | { name: 'reported'; report: FileReport }
      ));

const QUESTIONS: Partial<Record<Problem['code'], Question>> = {
  needsUnit: 'unit',
  needsDateOrder: 'dateOrder',
};

export interface FileImportFlow {
  step: Step;
  choose(): Promise<void>;
  send(attempt: Attempt): void;
  reset(): void;
}

export function useFileImport(): FileImportFlow {
  const { api, store, queries } = useAccount();
  const [step, setStep] = useState<Step>({ name: 'choosing' });
  const previewing = useRef<AbortController>(undefined);
  // An import that has begun carries on if she leaves, and is then listed under Devices.
  useEffect(() => () => previewing.current?.abort(), []);

  function send({ file, answers, preview }: Attempt): void {
    const controller = new AbortController();
    const { signal } = controller;
    previewing.current = preview ? controller : undefined;
    const attempt = { file, answers, preview };
    const show = (next: Step): void => void (signal.aborted || setStep(next));
    const onProgress = (fraction: number): void => show({ ...attempt, name: 'sending', fraction });

    onProgress(0);
    sendFile(api, file, { ...answers, preview }, { signal, onProgress })
      .then(async (report) => {
        if (!preview)
          await Promise.all([store.sync(), queries.invalidateQueries({ queryKey: ['me', 'file-imports'] })]);
        show({ ...attempt, name: 'reported', report });
      })
      .catch((error: unknown) => {
        const problem = problemIn(error);
        const question = QUESTIONS[problem.code];
        show(question ? { ...attempt, name: 'asking', question } : { ...attempt, name: 'failed', problem });
      });
  }

  return {
    step,
    send,
    async choose() {
      const file = await pickFile();
      if (file) send({ file, answers: {}, preview: true });
    },
    reset() {
      previewing.current?.abort();
      setStep({ name: 'choosing' });
    },
  };
}
