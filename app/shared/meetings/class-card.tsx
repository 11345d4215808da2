import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip, Chips } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Hint, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useMe } from '@/context/account';
import { classDoor, classStatusAt, type LiveClass } from '@/domain/meetings/live-class';
import { spanOf } from '@/domain/meetings/meeting';
import { useAction } from '@/hooks/use-action';
import { formatWhen, specialtyOf } from '@/locales/meetings';
import { facts } from '@/locales/prescription';
import { DoorHint, JoinButton } from './join-button';
import { useClassWrites, useClock } from './use-meetings';

function RegisterButton({ liveClass: { id, title, registered } }: { liveClass: LiveClass }): ReactNode {
  const { t } = useTranslation();
  const { run, busy } = useAction();
  const send = useClassWrites();
  const action = t(registered ? 'classes.withdraw' : 'classes.register');
  return (
    <Button
      grow
      compact
      variant="secondary"
      title={action}
      label={t('common.labelled', { label: action, value: title })}
      busy={busy}
      onPress={() => run(() => send('PUT', `/classes/${id}/registration`, { registered: !registered }))}
    />
  );
}

/** In a list it has `onOpen`. On the class's own screen it leaves the title to that, and shows the description. */
export function ClassCard({ liveClass, onOpen }: { liveClass: LiveClass; onOpen?(): void }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const clock = useClock();
  const { title, description, kind, host, capacity, registrations, registered, roomId } = liveClass;
  const timed = { ...liveClass, ...spanOf(liveClass) };
  const isHost = host.id === me.id;
  const status = classStatusAt(timed, clock.now);
  const door = classDoor(timed, isHost, clock.now);
  const isAhead = door !== 'roomClosed';
  const when = formatWhen(timed, clock);

  return (
    <Card current={door === 'open'}>
      {onOpen ? (
        <Touchable onPress={onOpen}>
          <Row>
            <Column grow gap="none">
              <Text variant="heading">{title}</Text>
              <Hint>{when}</Hint>
            </Column>
            <Icon name="chevron-forward" size={18} />
          </Row>
        </Touchable>
      ) : (
        <Text bold>{when}</Text>
      )}
      {!isHost && (
        <Row>
          <Avatar name={host.name} />
          <Column grow gap="none">
            <Text>{host.name}</Text>
            <Hint>{specialtyOf(host)}</Hint>
          </Column>
        </Row>
      )}
      {!onOpen && description ? <Text>{description}</Text> : null}
      <Chips>
        <Chip tone={kind === 'masterclass' ? 'accent' : 'neutral'} text={t(`classes.kind.${kind}`)} />
        {status !== 'scheduled' && (
          <Chip tone={status === 'live' ? 'success' : 'neutral'} text={t(`classes.status.${status}`)} />
        )}
        {isAhead && (
          <Chip
            text={facts(
              t('classes.places', { count: capacity }),
              t('classes.registrations', { count: registrations }),
            )}
          />
        )}
        {isAhead && registered && <Chip tone="success" icon="checkmark" text={t('classes.registered')} />}
      </Chips>
      {isAhead && (isHost || me.role === 'member') && (
        <>
          <Row>
            {!isHost && <RegisterButton liveClass={liveClass} />}
            <JoinButton roomId={roomId} name={title} door={door} starts={isHost && status === 'scheduled'} />
          </Row>
          <DoorHint door={door} />
        </>
      )}
      {onOpen && liveClass.replayUrl !== null && (
        <Button compact variant="secondary" icon="play" title={t('classes.watch')} onPress={onOpen} />
      )}
    </Card>
  );
}
