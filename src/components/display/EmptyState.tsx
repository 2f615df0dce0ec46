import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { spacing } from '../../constants/metrics';
import { Button } from '../controls/Button';
import { Stack } from '../layout/Stack';
import { IconSquare } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The actions that fill the screen. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <Stack gap="lg" style={styles.container}>
      <IconSquare icon={icon} size={72} />
      <Stack gap="xs" style={styles.column}>
        <Text variant="section" isCentered role="heading">
          {title}
        </Text>
        <Text tone="secondary" isCentered>
          {message}
        </Text>
      </Stack>
      {!!children && (
        <Stack gap="sm" style={styles.column}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
}

export function ErrorState({ message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudOff}
      title={t('common.loadFailed')}
      message={message}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

export function LoadingState({ message }: { message?: string }) {
  const { t } = useTranslation();
  return (
    <Stack gap="lg" style={styles.container}>
      <ActivityIndicator size={32} accessibilityLabel={t('common.loading')} />
      {!!message && (
        <Text tone="secondary" isCentered>
          {message}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    padding: spacing.lg,
    paddingVertical: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
  },
  column: { width: '100%', maxWidth: 300 },
});
