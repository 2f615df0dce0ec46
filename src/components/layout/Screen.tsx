import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, spacing } from '../../constants/metrics';
import { createStyles } from '../theme/createStyles';
import { useBottomInset } from './useBottomInset';

interface Props {
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, footer, children }: Props) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}>
      {header}
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home indicator, so the footer's inset is subtracted.
        keyboardVerticalOffset={footer ? -bottomInset : 0}
        style={styles.body}>
        <View style={styles.body}>{children}</View>
        {!!footer && (
          <View
            style={[
              styles.footer,
              { paddingBottom: bottomInset + spacing.md },
            ]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  body: { flex: 1 },
  footer: {
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
}));
