import type { ClassKind, ClassStatus } from '@/domain/meetings/live-class';
import type { MeetingChange, Span } from '@/domain/meetings/meeting';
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
  /** It outlives its meeting, which goes when the host deletes her account. */
  meetingChange: Span &
    Pick<MeetingChange, 'id' | 'change' | 'kind' | 'title'> & {
      userId: string;
      /** A session's other party, who is named in place of a title. */
      withId: string | null;
    };
  presence: { roomId: string; userId: string; joinedAt: number; seenAt: number };
}
