import type { ReactNode } from 'react';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/context/theme';
import { arrowKeys } from './arrow-keys';
import type { Option } from './choices';
import { Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** For a choice within a view, so that only the view's own switch is amber. */
  quiet?: boolean;
}

export function Segmented<Value>({ label, options, value, onChange, quiet }: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row
      {...arrowKeys}
      wrap
      gap="none"
      align="stretch"
      role="tablist"
      aria-label={label}
      style={styles.track}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && (quiet ? styles.quietlySelected : styles.selected)]}
          >
            <Text bold center variant="small" color={selected ? (quiet ? 'text' : 'onAccent') : 'secondary'}>
              {option.title}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    padding: 3,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.input + 1,
  },
  selected: { backgroundColor: colors.accent },
  quietlySelected: { backgroundColor: colors.raised, boxShadow: `inset 0 0 0 1px ${colors.outline}` },
}));
