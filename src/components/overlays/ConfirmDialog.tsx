import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { FADE_DURATION_MS, spacing } from '../../constants/metrics';
import { Button } from '../controls/Button';
import { Text } from '../display/Text';
import { Row } from '../layout/Stack';
import { createStyles } from '../theme/createStyles';
import { Overlay } from './OverlayHost';
import { useAndroidBack } from './useAndroidBack';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Props extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cancel = () => onAnswer(false);
  useAndroidBack(cancel);
  return (
    <Overlay>
      <Animated.View
        entering={FadeIn.duration(FADE_DURATION_MS)}
        role="alertdialog"
        testID="confirmDialog"
        aria-label={title}
        accessibilityViewIsModal
        onAccessibilityEscape={cancel}
        style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <View style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.text}>
            <Text variant="section" role="heading">
              {title}
            </Text>
            <Text tone="secondary">{message}</Text>
          </ScrollView>
          <Row gap="sm" style={styles.buttons}>
            <Button
              isCompact
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={cancel}
              style={styles.button}
            />
            <Button
              isCompact
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
              style={styles.button}
            />
          </Row>
        </View>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: {
    padding: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '85%',
    padding: 20,
    gap: 20,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  text: { gap: spacing.sm },
  buttons: { alignItems: 'stretch' },
  button: { flex: 1, minHeight: 52 },
}));
