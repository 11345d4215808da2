import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRun } from '@/hooks/use-action';
import { copyText } from '@/services/clipboard';
import { Button } from './button';

/** Absent where the app cannot copy, so show `text` beside it as selectable text. */
export function CopyButton({ title, text }: { title: string; text: string }): ReactNode {
  const { t } = useTranslation();
  const run = useRun();
  const [copied, setCopied] = useState(false);
  if (!copyText) return null;
  return (
    <Button
      compact
      variant="secondary"
      icon={copied ? 'checkmark' : 'copy-outline'}
      title={copied ? t('common.copied') : title}
      onPress={() => run(async () => copyText?.(text).then(() => setCopied(true)))}
    />
  );
}
