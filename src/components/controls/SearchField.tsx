import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { MAX_FONT_SCALE } from '../../constants/typography';
import { Icon } from '../display/Icon';
import { useTheme } from '../theme/ThemeProvider';
import { IconButton } from './IconButton';
import { useFieldStyles } from './useFieldStyles';

const MAX_QUERY_LENGTH = 100;

interface Props extends Omit<TextInputProps, 'style'> {
  accessibilityLabel: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(inputProps: Props) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.frame, isFocused && styles.focused]}>
      <Icon icon={Search} tone="secondary" />
      <TextInput
        role="searchbox"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholder={inputProps.accessibilityLabel}
        placeholderTextColor={colors.secondary}
        selectionColor={colors.accentFill}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          tone="secondary"
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
