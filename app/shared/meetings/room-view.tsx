import { Duration } from 'luxon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { Hint, Text } from '@/components/ui/text';
import type { Room } from '@/domain/meetings/room';
import { useNow } from '@/hooks/use-now';

const TILE = { flexGrow: 1, flexBasis: 140, alignItems: 'center' } as const;

function RoomClock({ start }: { start: string }): ReactNode {
  const { t } = useTranslation();
  const elapsed = useNow(1000) - Date.parse(start);
  return (
    <Column gap="none" align="center" role="timer">
      <Hint>{t(elapsed < 0 ? 'rooms.startsIn' : 'rooms.running')}</Hint>
      <Text tabular variant="display">
        {Duration.fromMillis(Math.abs(elapsed)).toFormat('m:ss')}
      </Text>
    </Column>
  );
}

/** The room from inside. */
export function RoomView({ room: { kind, title, start, people, headcount } }: { room: Room }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Row gap="xs" justify="center" aria-live="polite">
        <Icon name="radio-button-on" size={14} color="success" />
        <Text bold variant="small">
          {t('rooms.headcount', { count: headcount })}
        </Text>
      </Row>
      <RoomClock start={start} />
      <Row wrap align="stretch">
        {people.map(({ name, isHost, isYou }, index) => (
          <Card key={index} current={isYou} gap="sm" style={TILE}>
            <Avatar name={name} size={64} filled={isYou} />
            <Text bold center>
              {name}
            </Text>
            {(isYou || isHost) && <Hint>{t(isYou ? 'rooms.you' : 'rooms.host')}</Hint>}
          </Card>
        ))}
      </Row>
      {headcount > people.length && (
        <Hint center>{t('rooms.others', { count: headcount - people.length })}</Hint>
      )}
      {kind === 'session' && headcount < 2 && <Hint center>{t('rooms.waitingFor', { name: title })}</Hint>}
      <Notice icon="videocam-off-outline" title={t('rooms.noMediaTitle')} text={t('rooms.noMedia')} />
    </>
  );
}
