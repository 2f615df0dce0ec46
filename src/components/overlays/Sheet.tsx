import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, spacing } from '../../constants/metrics';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { Row, Stack } from '../layout/Stack';
import { createStyles } from '../theme/createStyles';
import { Overlay } from './OverlayHost';
import { useAndroidBack } from './useAndroidBack';

const ANIMATION = { duration: 250 };

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  );
}

interface Props {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open while mounted. It grows with its content, then scrolls. */
export function Sheet({ title, subtitle, onClose, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [containerHeight, setContainerHeight] = useState<number>();
  const topInset = insets.top + spacing.xl;
  useAndroidBack(onClose);
  return (
    <Overlay>
      <KeyboardAvoidingView
        behavior="padding"
        role="dialog"
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}>
        <View
          onLayout={({ nativeEvent }) =>
            setContainerHeight(nativeEvent.layout.height)
          }
          style={styles.container}>
          <BottomSheet
            accessible={false}
            enablePanDownToClose
            onClose={onClose}
            topInset={topInset}
            // The library does not move a sheet to position 0 when the keyboard shrinks its container.
            maxDynamicContentSize={
              containerHeight && containerHeight - topInset - 1
            }
            animationConfigs={ANIMATION}
            backdropComponent={Backdrop}
            backgroundStyle={styles.background}
            handleIndicatorStyle={styles.handle}>
            <BottomSheetScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + GUTTER },
              ]}>
              <Row style={styles.header}>
                <Stack gap="none" isFlexible>
                  <Text variant="title" role="heading">
                    {title}
                  </Text>
                  {!!subtitle && (
                    <Text variant="caption" tone="secondary">
                      {subtitle}
                    </Text>
                  )}
                </Stack>
                <IconButton
                  icon={X}
                  tone="secondary"
                  accessibilityLabel={t('common.close')}
                  onPress={onClose}
                />
              </Row>
              {children}
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1 },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    borderTopWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.canvas,
  },
  handle: { width: 40, backgroundColor: colors.fieldBorder },
  header: { marginRight: -spacing.sm },
  content: { paddingHorizontal: GUTTER, gap: spacing.md },
}));
