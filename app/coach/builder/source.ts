import type { PlanDraft } from '@/domain/training/building/draft';
import type { Lock } from '@/domain/training/building/live';
import type { BuilderTarget } from '@/domain/training/building/packing';
import type { Intake } from '@/domain/training/intake';
import type { PlanCalendar } from '@/domain/training/schedule';

/** What the builder was opened on. */
export interface Source {
  target: BuilderTarget;
  /** Where editing starts. A draft that equals it is not kept. */
  saved: PlanDraft;
  /** The coach's own template, which saving replaces. */
  ownTemplateId?: string;
  member?: { id: string; name: string; intake: Intake | undefined };
  live?: { planId: string; calendar: PlanCalendar; locks: ReadonlyMap<number, Lock> };
}

export const draftNameOf = ({ planId, draftId, templateId, memberId }: BuilderTarget) =>
  `builder/${planId ?? draftId ?? templateId ?? memberId ?? 'new'}` as const;

export const isDraftName = (name: string): name is ReturnType<typeof draftNameOf> =>
  name.startsWith('builder/');
