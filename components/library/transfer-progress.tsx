import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button';
import { ProgressBar } from '../ui/progress';
import { Column, Row } from '../ui/stack';
import { Hint } from '../ui/text';

interface Props {
  label: string;
  percent: number;
  onCancel(): void;
}

export function TransferProgress({ label, percent, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      <Column grow gap="sm">
        <Hint tabular>{t('library.progress', { label, percent: Math.floor(percent) })}</Hint>
        <ProgressBar label={label} percent={percent} />
      </Column>
      <Button compact variant="secondary" title={t('common.cancel')} onPress={onCancel} />
    </Row>
  );
}
