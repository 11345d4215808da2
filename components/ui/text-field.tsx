import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type TextInput, type TextInputProps, type ViewStyle } from 'react-native';
import { fonts } from '@/constants/fonts';
import { space, typeScale } from '@/constants/theme';
import { themedStyles, useTheme } from '@/context/theme';
import { IconButton } from './button';
import { Field, useBoxStyles, type FieldProps } from './field';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TextBox } from './text-box';

interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  icon?: IconName;
  /** A unit, or a button. */
  suffix?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** The bare box, for tables and for fields with more than one. */
export function Input({
  label,
  invalid,
  icon,
  suffix,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const boxes = useBoxStyles();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[boxes.box, boxStyle, focused && boxes.focused, invalid && boxes.invalid]}>
      {icon && <Icon name={icon} />}
      <TextBox
        {...rest}
        aria-label={label}
        aria-invalid={invalid}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.secondary}
        style={[styles.input, rest.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
      />
      {typeof suffix === 'string' ? (
        <Text color="secondary" style={styles.suffix}>
          {suffix}
        </Text>
      ) : (
        suffix
      )}
    </View>
  );
}

export type TextFieldProps = FieldProps & InputProps;

export function TextField({ label, hideLabel, hint, error, grow, ...input }: TextFieldProps): ReactNode {
  return (
    <Field {...{ label, hideLabel, hint, error, grow }}>
      <Input {...input} label={label} invalid={Boolean(error)} />
    </Field>
  );
}

export function EmailField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('fields.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField({ isNew, ...props }: TextFieldProps & { isNew?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      {...props}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      boxStyle={{ paddingRight: space.xs }}
      suffix={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          color="secondary"
          label={t(shown ? 'common.hideTyping' : 'common.showTyping')}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    ...fonts.regular,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    fontSize: typeScale.body.fontSize,
    color: colors.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 80, paddingVertical: space.md, textAlignVertical: 'top' },
  suffix: { flexShrink: 0 },
}));
