import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/metrics';
import { Touchable } from '../controls/Touchable';
import { Stack } from '../layout/Stack';
import { useCardStyles } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable. */
  trailing?: ReactNode;
  /** Further content below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** Set when `trailing` or `children` add to the title and subtitle. */
  accessibilityLabel?: string;
}

export function RecordRow({
  title,
  subtitle,
  leading,
  trailing,
  children,
  onPress,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
}: Props) {
  const style = [useCardStyles().card, styles.row];
  const content = (
    <>
      {leading}
      <Stack isFlexible style={styles.text}>
        <Text variant="row">{title}</Text>
        {!!subtitle && (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        )}
        {children}
      </Stack>
      {trailing ?? (onPress && <Icon icon={ChevronRight} tone="secondary" />)}
    </>
  );
  return onPress ? (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

/** The `ItemSeparatorComponent` of a list of rows. */
export function RowSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    paddingVertical: spacing.md,
    borderRadius: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { gap: 2 },
  separator: { height: spacing.sm },
});
