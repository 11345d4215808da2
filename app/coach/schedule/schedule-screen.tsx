import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Segmented } from '@/components/ui/segmented';
import { EmptyState } from '@/components/ui/states';
import type { ScreenProps } from '@/constants/routes';
import type { Session } from '@/domain/meetings/session';
import { useThreads } from '@/hooks/use-threads';
import { ClassList } from '../../shared/meetings/class-list';
import { SessionList } from '../../shared/meetings/session-list';
import { ClassDialog } from './class-dialog';
import { SlotList } from './slot-list';

const VIEWS = ['sessions', 'slots', 'classes'] as const;

/** Anyone can book her, but she sees the logs of only her own members, who are those that she has a chat with. */
function LogsButton({ session: { memberId, memberName } }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useThreads().data?.some((thread) => thread.memberId === memberId)) return null;
  return (
    <IconButton
      outlined
      icon="person-outline"
      label={t('chat.seeLogs', { name: memberName })}
      onPress={() => navigation.navigate('Member', { memberId })}
    />
  );
}

export function ScheduleScreen({ route }: ScreenProps<'Schedule'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [adding, setAdding] = useState(false);
  const view = VIEWS.find((name) => name === route.params?.view) ?? 'sessions';
  const show = (next: typeof view): void =>
    navigation.navigate('Tabs', { screen: 'Schedule', params: { view: next } });
  const options = VIEWS.map((value) => ({ value, title: t(`${value}.tab`) }));

  return (
    <Screen
      title={t('tabs.Schedule')}
      scrolls={false}
      pinned={<Segmented label={t('tabs.Schedule')} options={options} value={view} onChange={show} />}
    >
      {view === 'sessions' && (
        <SessionList
          actionFor={(session) => <LogsButton session={session} />}
          empty={
            <EmptyState
              icon="calendar-outline"
              title={t('sessions.noneBooked')}
              text={t('sessions.noneBookedText')}
              action={{ title: t('slots.see'), onPress: () => show('slots') }}
            />
          }
        />
      )}
      {view === 'slots' && <SlotList />}
      {view === 'classes' && (
        <ClassList
          header={<Button variant="add" title={t('classes.add')} onPress={() => setAdding(true)} />}
        />
      )}
      {adding && <ClassDialog onClose={() => setAdding(false)} />}
    </Screen>
  );
}
