import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { layout, space, type ColorName } from '@/constants/theme';
import { themedStyles } from '@/context/theme';
import { Button, IconButton } from './button';
import { Icon, type IconName } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';

interface Props {
  icon: IconName;
  color?: ColorName;
  text: string;
  action: { title: string; onPress(): void };
  onDismiss?(): void;
}

/** A strip along the foot of a screen, for something that holds across the app. */
export function Bar({ icon, color, text, action, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column role="status" align="center" style={styles.strip}>
      <Row style={styles.column}>
        <Icon name={icon} color={color} />
        <Text grow variant="small" maxFontSizeMultiplier={1.4} style={styles.text}>
          {text}
        </Text>
        <Button {...action} compact variant="quiet" />
        {onDismiss && (
          <IconButton icon="close" color="secondary" label={t('common.dismiss')} onPress={onDismiss} />
        )}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { backgroundColor: colors.raised, borderTopWidth: 1, borderTopColor: colors.borderStrong },
  column: { width: '100%', maxWidth: layout.column, paddingLeft: space.lg, paddingRight: space.xs },
  text: { paddingVertical: space.sm },
}));
