import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { useRun } from '@/hooks/use-action';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { openSettings } from '@/services/camera-access';

/** Says where reminders will appear, and how to change that. */
export function PermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const run = useRun();
  const { permission, ask } = useNotificationPermission();
  if (!permission) return null;
  const open = openSettings;
  const actions = {
    unasked: { title: t('reminders.allow'), onPress: () => run(ask) },
    denied: open && { title: t('account.settings'), onPress: () => run(open) },
    granted: undefined,
    unavailable: undefined,
  };
  return (
    <Notice
      tone={permission === 'granted' ? 'success' : 'neutral'}
      text={t(`reminders.${open ? 'phone' : 'browser'}.${permission}`)}
      action={actions[permission]}
    />
  );
}
