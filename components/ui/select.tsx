import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { radius, space } from '@/constants/theme';
import { themedStyles, useTheme } from '@/context/theme';
import type { Option } from './choices';
import { DialogName } from './dialog-name';
import { Field, useBoxStyles, type FieldProps } from './field';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

// Cuts an option in half, which shows that a long list scrolls.
const LIST_HEIGHT = 350;

interface Props<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** Smaller type, for two side by side on a phone. */
  compact?: boolean;
}

/** The library draws and places the list. It has no roles or keyboard support, so the controls are ours. */
export function Select<Value>({ options, value, onChange, compact, ...field }: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const boxes = useBoxStyles();
  const styles = useStyles();
  const dropdown = useRef<IDropdownRef>(null);
  const title = options.find((option) => option.value === value)?.title;

  function choose(option: Option<Value>): void {
    dropdown.current?.close();
    onChange(option.value);
  }

  return (
    <Field {...field}>
      <View>
        <View aria-hidden {...{ inert: true }} style={styles.anchor}>
          <Dropdown
            ref={dropdown}
            data={[...options]}
            labelField="title"
            valueField="value"
            onChange={choose}
            mode="auto"
            autoScroll={false}
            maxHeight={LIST_HEIGHT}
            backgroundColor={colors.scrim}
            activeColor={colors.card}
            style={styles.fill}
            containerStyle={styles.list}
            flatListProps={{ ListHeaderComponent: <DialogName name={field.label} /> }}
            renderItem={(option: Option<Value>) => (
              <Touchable
                role="radio"
                aria-checked={option.value === value}
                onPress={() => choose(option)}
                style={styles.option}
              >
                <Text grow>{option.title}</Text>
                {option.value === value && <Icon name="checkmark" color="accentText" />}
              </Touchable>
            )}
          />
        </View>
        <Touchable
          label={t('common.labelled', { label: field.label, value: title ?? t('common.choose') })}
          onPress={() => dropdown.current?.open()}
          style={[boxes.box, compact && styles.compact, Boolean(field.error) && boxes.invalid]}
        >
          <Text grow variant={compact ? 'small' : 'body'} color={title ? 'text' : 'secondary'}>
            {title ?? t('common.choose')}
          </Text>
          <Icon name="chevron-down" />
        </Touchable>
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  anchor: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
  compact: { gap: space.xs },
  fill: { height: 52 },
  list: {
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radius.input,
    overflow: 'hidden',
  },
  option: { flexDirection: 'row', alignItems: 'center', padding: space.md },
}));
