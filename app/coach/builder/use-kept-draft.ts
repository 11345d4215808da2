import { useEffect, useRef, useState } from 'react';
import { useAccount } from '@/context/account';
import type { PlanDraft } from '@/domain/training/building/draft';
import { pack } from '@/domain/training/building/packing';
import { draftNameOf, type Source } from './source';

// Packing keeps any real plan far below this. One oversized entry would stop Android reading the whole store.
const MOST_CHARACTERS = 650_000;

export interface Keeping {
  state: 'unchanged' | 'kept' | 'failed';
  /** Removes the draft for good, once the server has the plan. */
  finish(): Promise<void>;
}

/** Writes every change to the device. `edited` is undefined until there is one. */
export function useKeptDraft(
  { target, saved }: Source,
  saveAs: string,
  edited: PlanDraft | undefined,
): Keeping {
  const { store } = useAccount();
  const [state, setState] = useState<Keeping['state']>('unchanged');
  const finished = useRef(false);
  const name = draftNameOf(target);
  const savedJson = JSON.stringify(pack(saved));

  useEffect(() => {
    if (!edited || finished.current) return;
    const plan = pack(edited);
    const json = JSON.stringify(plan);
    const kept = json === savedJson ? undefined : { target, saveAs, plan };
    const written =
      json.length > MOST_CHARACTERS
        ? Promise.reject(new RangeError(name))
        : store.changeDraft(name, () => kept);
    written.then(
      () => setState(kept ? 'kept' : 'unchanged'),
      () => setState('failed'),
    );
  }, [edited, name, saveAs, savedJson, store, target]);

  async function finish(): Promise<void> {
    finished.current = true;
    // A draft that stays behind is harmless, and must not make a good save look failed.
    await store.changeDraft(name, () => undefined).catch(() => undefined);
  }

  return { state, finish };
}
