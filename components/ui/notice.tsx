import type { ReactNode } from 'react';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/context/theme';
import { Button } from './button';
import { TONES, type Tone } from './chip';
import { Icon, type IconName } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';
import { hasLargeText } from './text-size';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  success: 'checkmark-circle',
  danger: 'alert-circle',
};

interface Props {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { title: string; onPress(): void };
}

export function Notice({ text, title, tone = 'neutral', icon = ICONS[tone], action }: Props): ReactNode {
  const { colors } = useTheme();
  const { ink, fill } = TONES[tone];
  const stacked = hasLargeText();
  const Layout = stacked ? Column : Row;
  return (
    <Layout
      role={tone === 'danger' ? 'alert' : undefined}
      style={{ backgroundColor: colors[fill], borderRadius: radius.card, padding: space.md }}
    >
      <Row grow={!stacked} align="flex-start">
        <Icon name={icon} color={ink} />
        <Column grow gap="none">
          {title ? (
            <Text bold variant="small">
              {title}
            </Text>
          ) : null}
          <Text variant="small">{text}</Text>
        </Column>
      </Row>
      {action && (
        <Button
          {...action}
          compact
          variant="quiet"
          style={{ marginVertical: -space.md, marginRight: -space.sm }}
        />
      )}
    </Layout>
  );
}
