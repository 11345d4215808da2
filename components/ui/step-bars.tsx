import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius } from '@/constants/theme';
import { useTheme } from '@/context/theme';
import { Row } from './stack';

/** Shows how far through a wizard she is. `step` counts from 1. */
export function StepBars({ step, total }: { step: number; total: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row
      accessible
      gap="sm"
      role="progressbar"
      aria-label={t('common.step', { step, total })}
      aria-valuemin={1}
      aria-valuemax={total}
      aria-valuenow={step}
    >
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          style={{
            flex: 1,
            height: 4,
            borderRadius: radius.pill,
            backgroundColor: index < step ? colors.accent : colors.borderStrong,
          }}
        />
      ))}
    </Row>
  );
}
