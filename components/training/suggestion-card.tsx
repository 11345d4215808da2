import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReasonCode, Suggestion } from '@/domain/training/suggest';
import { outlineFacts } from '@/locales/fitting';
import { Card } from '../ui/card';
import { Chip, Chips } from '../ui/chip';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/stack';
import { Hint, Text } from '../ui/text';

const CAUTIONS: ReasonCode[] = ['needsEquipment', 'aboveLevel', 'doneBefore'];
const MOST_REASONS = 3;

export function SuggestionCard({
  suggestion: { template, reasons },
  isBest,
  onPress,
}: {
  suggestion: Suggestion;
  isBest?: boolean;
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation();
  const merits = reasons.filter((reason) => !CAUTIONS.includes(reason)).slice(0, MOST_REASONS);
  const cautions = reasons.filter((reason) => CAUTIONS.includes(reason));
  return (
    <Card current={isBest} onPress={onPress}>
      <Row>
        <Column grow gap="none">
          <Text variant="heading">{template.title}</Text>
          <Hint>{outlineFacts(template)}</Hint>
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Row>
      {(isBest || reasons.length > 0) && (
        <Chips>
          {isBest && <Chip tone="accent" text={t('fitting.best')} />}
          {merits.map((reason) => (
            <Chip key={reason} tone="success" icon="checkmark" text={t(`fitting.reason.${reason}`)} />
          ))}
          {cautions.map((reason) => (
            <Chip key={reason} text={t(`fitting.reason.${reason}`)} />
          ))}
        </Chips>
      )}
    </Card>
  );
}
