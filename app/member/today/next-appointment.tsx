import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { joinOpensAt, spanOf } from '@/domain/meetings/meeting';
import { formatWhen, titleOfMeeting } from '@/locales/meetings';
import { JoinButton } from '../../shared/meetings/join-button';
import { useAppointments, useClock } from '../../shared/meetings/use-meetings';

/** Her next booked session or class, with Join once it opens. */
export function NextAppointment(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clock = useClock();
  const next = useAppointments().data?.find((appointment) => spanOf(appointment).end > clock.now);
  if (!next) return null;
  const isSession = next.kind === 'session';
  const title = titleOfMeeting(next);

  return (
    <Section title={t('meetings.next')}>
      <ListCard>
        <ListRow
          leading={<IconDisc name={isSession ? 'calendar-outline' : 'easel-outline'} />}
          title={title}
          detail={formatWhen(spanOf(next), clock)}
          onPress={() =>
            isSession
              ? navigation.navigate('Tabs', { screen: 'Coach', params: { view: 'sessions' } })
              : navigation.navigate('Class', { classId: next.id })
          }
        />
      </ListCard>
      {clock.now >= joinOpensAt(spanOf(next)) && (
        <Row>
          <JoinButton roomId={next.roomId} name={title} door="open" />
        </Row>
      )}
    </Section>
  );
}
