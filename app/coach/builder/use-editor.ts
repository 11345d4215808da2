import { createContext, useCallback, useState } from 'react';
import { useAccount } from '@/context/account';
import { useRequired } from '@/context/required';
import type { PlanDraft } from '@/domain/training/building/draft';
import { record, redo, startHistory, undo } from '@/domain/training/building/history';
import { keepLocked } from '@/domain/training/building/live';
import { unpack } from '@/domain/training/building/packing';
import { MAX_WEEKS } from '@/domain/training/plan';
import { clamp } from '@/domain/training/prescription';
import { newId } from '@/services/ids';
import { draftNameOf, type Source } from './source';
import { useKeptDraft, type Keeping } from './use-kept-draft';

interface Step {
  /** Undefined before the first edit. */
  plan: PlanDraft | undefined;
  /** Where the edit was made, so that undo can show it. */
  day?: number;
}

export interface Editor {
  source: Source;
  draft: PlanDraft;
  saveAs: string;
  /** The chosen day. Its week is the week on show. */
  day: number;
  select(day: number): void;
  /** `typingIn` names a field, so that a run of keystrokes in it is undone at once. */
  change(edit: (draft: PlanDraft) => PlanDraft, where?: { day?: number; typingIn?: string }): void;
  /** These three are undefined while there is nothing for them to do. */
  undo: (() => void) | undefined;
  redo: (() => void) | undefined;
  discardRestored: (() => void) | undefined;
  keeping: Keeping;
}

export const EditorContext = createContext<Editor | undefined>(undefined);
export const useEditor = (): Editor => useRequired(EditorContext);

/** Whatever an edit did, and however old the draft is, past and done days show as they are saved. */
function withLocks({ saved, live }: Source, plan: PlanDraft): PlanDraft {
  return live ? { ...plan, workouts: keepLocked(saved.workouts, plan.workouts, live.locks) } : plan;
}

function firstOpenDay({ saved, live }: Source): number {
  const isOpen = (day: number): boolean => !live?.locks.has(day);
  return saved.workouts.map(({ dayIndex }) => dayIndex).find(isOpen) ?? (live ? MAX_WEEKS * 7 : 0);
}

export function useNewEditor(source: Source): Editor {
  const { store } = useAccount();
  const [kept] = useState(() => store.redux.getState().drafts[draftNameOf(source.target)]);
  const [saveAs] = useState(() => source.ownTemplateId ?? kept?.saveAs ?? newId());
  const [history, setHistory] = useState(() => startHistory<Step>({ plan: kept && unpack(kept.plan) }));
  const [wantedDay, select] = useState(() => firstOpenDay(source));

  const { past, present, future } = history;
  const draft = withLocks(source, present.plan ?? source.saved);
  const isTouched = Boolean(kept) || past.length + future.length > 0;
  const keeping = useKeptDraft(source, saveAs, isTouched ? draft : undefined);

  const change = useCallback<Editor['change']>(
    (edit, { day, typingIn } = {}) =>
      setHistory((held) =>
        record(held, { plan: edit(withLocks(source, held.present.plan ?? source.saved)), day }, typingIn),
      ),
    [source],
  );

  function travel(move: typeof undo, { day }: Step): void {
    setHistory(move);
    if (day !== undefined) select(day);
  }

  const [next] = future;
  return {
    source,
    draft,
    saveAs,
    day: clamp(wantedDay, { min: 0, max: draft.weeks * 7 - 1 }),
    select,
    change,
    undo: past.length > 0 ? () => travel(undo, present) : undefined,
    redo: next && (() => travel(redo, next)),
    discardRestored: kept && past.length === 0 ? () => change(() => source.saved) : undefined,
    keeping,
  };
}
