import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip, type Tone } from '@/components/ui/chip';
import { ConfirmAction } from '@/components/ui/confirm-action';
import { Column, Row } from '@/components/ui/stack';
import { EmptyState } from '@/components/ui/states';
import { Hint, Text } from '@/components/ui/text';
import { useMe } from '@/context/account';
import { spanOf } from '@/domain/meetings/meeting';
import {
  cancellingFreesSlot,
  NOTICE_HOURS,
  sessionDoor,
  statusAt,
  type Session,
  type SessionStatus,
} from '@/domain/meetings/session';
import { formatWhen, specialtyOf } from '@/locales/meetings';
import { DoorHint, JoinButton } from './join-button';
import { MeetingList } from './meeting-list';
import { useClock, useSessionWrites } from './use-meetings';

const TONES: Partial<Record<SessionStatus, Tone>> = { booked: 'accent', live: 'success' };

function SessionCard({ session, action }: { session: Session; action: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const clock = useClock();
  const send = useSessionWrites();
  const isMember = useMe().id === session.memberId;
  const [cancelling, setCancelling] = useState(false);
  const timed = { ...spanOf(session), status: session.status };
  const status = statusAt(timed, clock.now);
  const door = sessionDoor(timed, clock.now);
  const name = isMember ? session.expert.name : session.memberName;
  const when = formatWhen(timed, clock);

  return (
    <Card current={door === 'open'}>
      <Row wrap gap="xs" justify="space-between">
        <Text bold>{when}</Text>
        <Chip tone={TONES[status]} text={t(`sessions.status.${status}`)} />
      </Row>
      <Row>
        <Avatar name={name} />
        <Column grow gap="none">
          <Text>{name}</Text>
          {isMember && <Hint>{specialtyOf(session.expert)}</Hint>}
        </Column>
        {action}
      </Row>
      {door !== 'roomClosed' && (
        <Row>
          {status === 'booked' && (
            <Button
              grow
              compact
              variant="secondary"
              title={t('common.cancel')}
              label={t('common.labelled', { label: t('sessions.cancel'), value: when })}
              onPress={() => setCancelling(true)}
            />
          )}
          <JoinButton roomId={session.roomId} name={t('meetings.sessionWith', { name })} door={door} />
        </Row>
      )}
      <DoorHint door={door} />
      {cancelling && (
        <ConfirmAction
          destructive
          title={t('sessions.cancelTitle')}
          text={t(cancellingFreesSlot(timed, clock.now) ? 'sessions.cancelFrees' : 'sessions.cancelBlocks', {
            when,
            name,
            hours: NOTICE_HOURS,
            context: isMember ? undefined : 'coach',
          })}
          confirmTitle={t('sessions.cancel')}
          cancelTitle={t('sessions.keep')}
          task={() => send('POST', `/sessions/${session.id}/cancel`)}
          onClose={() => setCancelling(false)}
        />
      )}
    </Card>
  );
}

interface Props {
  empty?: ReactNode;
  footer?: ReactNode;
  /** Beside the other party's name. */
  actionFor?(session: Session): ReactNode;
}

export function SessionList({ empty, footer, actionFor }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <MeetingList<Session>
      path="/sessions"
      renderItem={(session) => <SessionCard session={session} action={actionFor?.(session)} />}
      empty={{ upcoming: empty, past: <EmptyState icon="calendar-outline" title={t('sessions.nonePast')} /> }}
      footer={footer}
    />
  );
}
