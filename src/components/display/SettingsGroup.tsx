import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/metrics';
import { Touchable } from '../controls/Touchable';
import { Stack } from '../layout/Stack';
import { Card } from './Card';
import { Divider } from './Divider';
import { Icon, IconSquare } from './Icon';
import { Text } from './Text';

interface GroupProps {
  title: string;
  children: ReactNode;
}

export function SettingsGroup({ title, children }: GroupProps) {
  return (
    <Card gap="none" style={styles.group}>
      <Text variant="overline" tone="secondary" role="heading">
        {title}
      </Text>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface RowProps {
  icon: LucideIcon;
  label: string;
  description?: string;
  /** Defaults to a chevron when the row is pressable. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function SettingsRow({
  icon,
  label,
  description,
  trailing,
  isDestructive,
  onPress,
}: RowProps) {
  const content = (
    <>
      <IconSquare
        icon={icon}
        size={32}
        tone={isDestructive ? 'error' : 'accent'}
      />
      <Stack gap="none" isFlexible>
        <Text variant="bodyStrong" tone={isDestructive ? 'error' : 'text'}>
          {label}
        </Text>
        {!!description && (
          <Text variant="caption" tone="secondary">
            {description}
          </Text>
        )}
      </Stack>
      {trailing ?? (onPress && <Icon icon={ChevronRight} tone="secondary" />)}
    </>
  );
  return onPress ? (
    <Touchable
      accessibilityLabel={description ? `${label}, ${description}` : label}
      onPress={() => onPress()}
      style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  group: { paddingBottom: spacing.xs },
  row: {
    minHeight: 58,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
