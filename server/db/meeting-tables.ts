import type { ClassKind, ClassStatus } from '@/domain/meetings/live-class';
import type { Span } from '@/domain/meetings/meeting';
import type { SessionStatus } from '@/domain/meetings/session';

interface Timed extends Span {
  id: string;
  createdAt: number;
}

/** A session's or a class's id is also its room's. */
export interface MeetingTables {
  slot: Timed & { coachId: string };
  session: Timed & {
    /** Unique. A slot is taken for as long as a session names it, even a cancelled one. */
    slotId: string | null;
    memberId: string;
    coachId: string;
    status: SessionStatus;
    memberJoinedAt: number | null;
    coachJoinedAt: number | null;
  };
  liveClass: Timed & {
    hostId: string;
    title: string;
    description: string;
    kind: ClassKind;
    capacity: number;
    status: ClassStatus;
    replayKey: string | null;
  };
  registration: { classId: string; userId: string };
  presence: { roomId: string; userId: string; joinedAt: number; seenAt: number };
}
