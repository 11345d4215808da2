import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmAction } from '@/components/ui/confirm-action';
import { Screen } from '@/components/ui/screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/states';
import type { ScreenProps } from '@/constants/routes';
import { spanOf } from '@/domain/meetings/meeting';
import { isPassing, type Problem } from '@/domain/problem';
import { useSend } from '@/hooks/use-send';
import { describeProblem } from '@/locales/describe-problem';
import { formatWhen, titleOfMeeting } from '@/locales/meetings';
import { RoomView } from './room-view';
import { useCall } from './use-call';
import { useClock } from './use-meetings';

function Outside({ problem, onRetry }: { problem: Problem; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const title = describeProblem(problem);
  if (problem.code === 'classFull') {
    const action = { title: t('common.retry'), onPress: onRetry };
    return <EmptyState icon="people-outline" title={title} text={t('rooms.fullText')} action={action} />;
  }
  if (problem.code === 'roomNotOpen' || problem.code === 'notStarted')
    return <EmptyState icon="time-outline" title={title} text={t('rooms.willJoin')} />;
  return <ErrorState problem={problem} onRetry={isPassing(problem) ? onRetry : undefined} />;
}

export function RoomScreen({ route }: ScreenProps<'Room'>): ReactNode {
  const { roomId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clock = useClock();
  const send = useSend('rooms', 'sessions', 'classes', 'appointments');
  const { call, room: query, rejoin } = useCall(roomId);
  const [ending, setEnding] = useState(false);
  const room = query.data;
  const inside = call.status === 'connected' && room?.people.some(({ isYou }) => isYou) ? room : undefined;
  const ends = room?.kind === 'session' ? 'hangUp' : 'endClass';

  function content(): ReactNode {
    if (room?.isClosed) return <EmptyState icon="checkmark-done" title={t(`rooms.over.${room.kind}`)} />;
    if ('problem' in call) return <Outside problem={call.problem} onRetry={rejoin} />;
    return inside ? <RoomView room={inside} /> : <LoadingState />;
  }

  const footer = (
    <>
      <Button
        grow
        variant="secondary"
        icon={inside && 'exit-outline'}
        title={t(inside ? 'rooms.leave' : 'common.close')}
        onPress={() => navigation.goBack()}
      />
      {inside?.mayEnd && (
        <Button grow variant="danger" title={t(`rooms.${ends}`)} onPress={() => setEnding(true)} />
      )}
    </>
  );
  return (
    <Screen
      centered={!inside}
      title={room ? titleOfMeeting(room) : t('rooms.title')}
      subtitle={room && formatWhen(spanOf(room), clock)}
      footer={footer}
    >
      {content()}
      {ending && (
        <ConfirmAction
          destructive
          title={t(`rooms.${ends}Title`)}
          text={t('rooms.endText')}
          confirmTitle={t(`rooms.${ends}`)}
          task={() => send('POST', `/rooms/${roomId}/end`)}
          onClose={() => setEnding(false)}
        />
      )}
    </Screen>
  );
}
