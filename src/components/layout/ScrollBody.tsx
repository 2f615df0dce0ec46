import type { Ref } from 'react';
import type { ScrollViewProps, ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { GLOVED_TOUCH_TARGET, GUTTER, spacing } from '../../constants/metrics';
import { useBottomInset } from './useBottomInset';

// The screen's footer sits between the keyboard and the caret.
const CARET_CLEARANCE = 110;

interface PaddingOptions {
  hasFloatingButton?: boolean;
}

/** The `contentContainerStyle` of a screen's list: gutters and safe area. */
export function useContentPadding({
  hasFloatingButton,
}: PaddingOptions = {}): ViewStyle {
  const buttonClearance = hasFloatingButton ? GLOVED_TOUCH_TARGET + GUTTER : 0;
  return {
    paddingHorizontal: GUTTER,
    paddingTop: GUTTER,
    paddingBottom: useBottomInset() + GUTTER + buttonClearance,
  };
}

interface Props extends ScrollViewProps, PaddingOptions {
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

export function ScrollBody({
  hasFloatingButton,
  contentContainerStyle,
  ...scrollViewProps
}: Props) {
  const padding = useContentPadding({ hasFloatingButton });
  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[
        padding,
        { flexGrow: 1, gap: spacing.lg },
        contentContainerStyle,
      ]}
    />
  );
}
