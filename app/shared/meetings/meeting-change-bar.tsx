import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Bar } from '@/components/ui/bar';
import { useAccount, useMe } from '@/context/account';
import { spanOf, type MeetingChange } from '@/domain/meetings/meeting';
import { useRun } from '@/hooks/use-action';
import { useList } from '@/hooks/use-server-data';
import { formatWhen, titleOfMeeting } from '@/locales/meetings';
import { meetingsTab, useClock } from './use-meetings';

const TOPIC = 'meeting-changes';

function ChangeBar({ news: { id, change, kind, title, ...times } }: { news: MeetingChange }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const run = useRun();
  const clock = useClock();
  const { role } = useMe();
  const { api, queries } = useAccount();

  function dismiss(): void {
    // Hidden first, so that it can be put away offline too.
    queries.setQueryData<MeetingChange[]>([TOPIC], (all) => all?.filter((each) => each.id !== id));
    run(() => api.request('DELETE', `/${TOPIC}/${id}`));
  }
  function open(): void {
    dismiss();
    navigation.dispatch({ type: 'NAVIGATE', payload: meetingsTab(role, kind) });
  }

  return (
    <Bar
      icon="calendar"
      color="accentText"
      text={t(`meetings.change.${change}`, {
        title: title === null ? t('meetings.yourSession') : titleOfMeeting({ kind, title }),
        when: formatWhen(spanOf(times), clock),
      })}
      action={{ title: t('reminders.view'), onPress: open }}
      onDismiss={dismiss}
    />
  );
}

/** Says that a session or class was cancelled or moved, one at a time. It never interrupts a workout or a call. */
export function MeetingChangeBar(): ReactNode {
  const news = useList<MeetingChange>(`/${TOPIC}`).data?.[0];
  const { name } = useRoute();
  return news && name !== 'Room' && name !== 'Player' && <ChangeBar news={news} />;
}
