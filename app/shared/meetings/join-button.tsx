import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Hint } from '@/components/ui/text';
import { JOIN_OPENS_MINUTES } from '@/domain/meetings/meeting';
import type { Door } from '@/domain/meetings/room';

interface Props {
  roomId: string;
  /** What is joined, for a screen reader. */
  name: string;
  door: Door;
  starts?: boolean;
}

export function JoinButton({ roomId, name, door, starts }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(starts ? 'meetings.start' : 'meetings.join');
  return (
    <Button
      grow
      compact
      variant={door === 'open' ? 'primary' : 'secondary'}
      icon="enter-outline"
      title={title}
      label={t('common.labelled', { label: title, value: name })}
      disabled={door !== 'open'}
      onPress={() => navigation.navigate('Room', { roomId })}
    />
  );
}

/** Says why Join is not enabled yet. */
export function DoorHint({ door }: { door: Door }): ReactNode {
  const { t } = useTranslation();
  if (door === 'notStarted') return <Hint>{t('classes.waitingForHost')}</Hint>;
  return door === 'roomNotOpen' && <Hint>{t('meetings.joinOpens', { minutes: JOIN_OPENS_MINUTES })}</Hint>;
}
