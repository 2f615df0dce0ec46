import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect } from 'react';
import {
  AccessibilityInfo,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Row, Stack } from '../layout/Stack';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above any control, with its error or hint below. */
export function Field({
  label,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }) {
  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(`${label}: ${error}`);
    }
  }, [label, error]);
  return (
    <Stack style={[styles.field, style]}>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      {children}
      {error ? (
        <Row gap="xs" role="alert" accessible>
          <Icon icon={CircleAlert} size={16} tone="error" />
          <Text variant="caption" tone="error" style={styles.message}>
            {error}
          </Text>
        </Row>
      ) : (
        !!hint && (
          <Text variant="caption" tone="secondary">
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  message: { flex: 1 },
});
