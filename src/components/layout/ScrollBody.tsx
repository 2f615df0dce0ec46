import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps, type ViewStyle } from 'react-native';

import { GLOVED_TOUCH_TARGET, GUTTER, spacing } from '../../constants/metrics';
import { useBottomInset } from './useBottomInset';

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
  ref?: Ref<ScrollView>;
}

export function ScrollBody({
  hasFloatingButton,
  contentContainerStyle,
  ...scrollViewProps
}: Props) {
  const padding = useContentPadding({ hasFloatingButton });
  return (
    <ScrollView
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
