import type {LucideIcon} from 'lucide-react-native';
import {useState, type ReactNode, type Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {CONTROL_HEIGHT, radius, typography, type Theme} from '../theme/tokens';
import {useStyles, useTheme} from '../theme/useTheme';
import {countCharacters} from '../utils/validation';
import {AppText} from './AppText';
import {FieldError} from './FieldError';
import {Icon} from './Icon';
import {Column, Row} from './Layout';

export type TextFieldProps = Omit<
  TextInputProps,
  'onChange' | 'onFocus' | 'onBlur' | 'style'
> & {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  onChange(value: string): void;
  error?: string;
  hint?: string;
  icon?: LucideIcon;
  labelAction?: ReactNode;
  trailing?: ReactNode;
  /** Shows a counter. Longer text is kept, because cutting it would break kana conversion. */
  characterLimit?: number;
};

export function TextField({
  label,
  value,
  onChange,
  error,
  hint,
  icon,
  labelAction,
  trailing,
  characterLimit,
  ...inputProps
}: TextFieldProps) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(value);

  return (
    <Column gap={6}>
      <Row wrap justify="space-between">
        <AppText bold variant="secondary">
          {label}
        </AppText>
        {labelAction}
        {characterLimit !== undefined && (
          <AppText
            variant="secondary"
            color={characterCount > characterLimit ? 'error' : 'textMuted'}
            style={styles.counter}>
            {characterCount}/{characterLimit}
          </AppText>
        )}
      </Row>
      <Row
        gap={12}
        style={[
          styles.frame,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}>
        {icon && <Icon icon={icon} color="primary" />}
        <TextInput
          {...inputProps}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholderTextColor={colors.textMuted}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </Row>
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="secondary" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    frame: {
      paddingLeft: 16,
      paddingRight: 4,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      borderRadius: radius.control,
      backgroundColor: colors.card,
    },
    focused: {
      borderColor: colors.primary,
      boxShadow: `0 0 0 1px ${colors.primary}`,
    },
    invalid: {
      borderColor: colors.error,
      boxShadow: `0 0 0 1px ${colors.error}`,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: CONTROL_HEIGHT - 2,
      padding: 0,
      fontSize: typography.body.fontSize,
      color: colors.text,
    },
    multiline: {
      minHeight: 96,
      paddingVertical: 12,
      paddingRight: 12,
      textAlignVertical: 'top',
    },
    counter: {flexShrink: 0},
  });
