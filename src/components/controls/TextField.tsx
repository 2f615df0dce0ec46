import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { MAX_FONT_SCALE } from '../../constants/typography';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { useTheme } from '../theme/ThemeProvider';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { useFieldStyles } from './useFieldStyles';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: LucideIcon;
  /** A unit that follows the value. */
  suffix?: string;
  /** The initial height of a multiline field. */
  minHeight?: number;
}

export function TextField({
  label,
  hint,
  error,
  style,
  icon,
  suffix,
  minHeight = 120,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          !!error && styles.invalid,
          !!error && isFocused && styles.focusedInvalid,
        ]}>
        {icon && <Icon icon={icon} tone="secondary" />}
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={[suffix, error ?? hint].filter(Boolean).join(', ')}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.accentFill}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && {
              minHeight,
              lineHeight: 23,
              textAlignVertical: 'top',
            },
          ]}
        />
        {!!suffix && (
          <Text tone="secondary" style={styles.trailing}>
            {suffix}
          </Text>
        )}
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            tone="secondary"
            accessibilityLabel={t(
              isRevealed ? 'common.hideText' : 'common.showText',
            )}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}
