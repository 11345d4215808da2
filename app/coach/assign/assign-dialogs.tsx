import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { Assignment, RosterEntry } from '@/domain/training/assignment';
import { listed } from '@/locales/fitting';
import { caution } from '../members/roster';
import { FitButton, type Terms } from './member-fit';

// More would push the answers out of sight.
const MOST_NAMED = 5;

interface DoubtfulProps {
  members: RosterEntry[];
  terms: Terms;
  onLeaveOut(): void;
  onAssign(): void;
  onClose(): void;
}

export function DoubtfulDialog({ members, terms, onLeaveOut, onAssign, onClose }: DoubtfulProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button grow variant="secondary" title={t('coach.assignAnyway')} onPress={onAssign} />
      <Button grow title={t('coach.leaveOut')} onPress={onLeaveOut} />
    </>
  );
  return (
    <Dialog title={t('coach.doubtful', { count: members.length })} onClose={onClose} footer={footer}>
      <ListCard>
        {members.map((member) => (
          <ListRow
            key={member.id}
            title={member.name}
            detail={caution(member) || undefined}
            action={<FitButton member={member} terms={terms} />}
          />
        ))}
      </ListCard>
    </Dialog>
  );
}

interface RunningProps {
  /** Those who have a plan already. */
  members: RosterEntry[];
  onAssign(whenRunning: Assignment['whenRunning']): void;
  /** Given if that would leave anyone to assign to. */
  onLeaveOut?(): void;
  onClose(): void;
}

export function RunningDialog({ members, onAssign, onLeaveOut, onClose }: RunningProps): ReactNode {
  const { t } = useTranslation();
  const names = listed(members.slice(0, MOST_NAMED).map(({ name }) => name));
  const count = Math.max(0, members.length - MOST_NAMED);
  return (
    <Dialog title={t('coach.runningTitle')} onClose={onClose}>
      {members.length > 0 && <Text color="secondary">{t('coach.runningFor', { names, count })}</Text>}
      <ListCard>
        {(['replace', 'keepBoth'] as const).map((whenRunning) => (
          <ListRow
            key={whenRunning}
            title={t(`coach.${whenRunning}`)}
            detail={t(`coach.${whenRunning}Text`)}
            onPress={() => onAssign(whenRunning)}
          />
        ))}
        {onLeaveOut && (
          <ListRow title={t('coach.leaveOut')} detail={t('coach.leaveOutText')} onPress={onLeaveOut} />
        )}
      </ListCard>
    </Dialog>
  );
}
