import type { ReactNode } from 'react';
import { layout, space, type ColorName } from '@/constants/theme';
import { themedStyles } from '@/context/theme';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';

interface Props {
  icon: IconName;
  color?: ColorName;
  text: string;
  action: { title: string; onPress(): void };
}

/** A strip along the foot of a screen, for something that holds across the app. */
export function Bar({ icon, color, text, action }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Column role="status" align="center" style={styles.strip}>
      <Row style={styles.column}>
        <Icon name={icon} color={color} />
        <Text grow variant="small" style={styles.text}>
          {text}
        </Text>
        <Button {...action} compact variant="quiet" />
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { backgroundColor: colors.raised, borderTopWidth: 1, borderTopColor: colors.borderStrong },
  column: { width: '100%', maxWidth: layout.column, paddingLeft: space.lg, paddingRight: space.xs },
  text: { paddingVertical: space.sm },
}));
