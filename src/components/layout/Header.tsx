import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GUTTER, spacing } from '../../constants/metrics';
import { IconButton } from '../controls/IconButton';
import { Divider } from '../display/Divider';
import { Logo } from '../display/Logo';
import { Text } from '../display/Text';
import { Row, Stack } from './Stack';

interface Props {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

function HeaderBar({
  title,
  subtitle,
  actions,
  leading,
}: Props & { leading: ReactNode }) {
  return (
    <>
      <Row gap="none" style={styles.bar}>
        {leading}
        <Stack gap="none" isFlexible style={styles.titles}>
          <Text
            variant="title"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          {!!subtitle && (
            <Text
              variant="caption"
              tone="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}>
              {subtitle}
            </Text>
          )}
        </Stack>
        {actions}
      </Row>
      <Divider style={styles.rule} />
    </>
  );
}

/** The header of a tab. */
export function RootHeader(props: Props) {
  return (
    <HeaderBar
      {...props}
      leading={
        <Stack style={styles.logo}>
          <Logo size={36} />
        </Stack>
      }
    />
  );
}

/** The header of a pushed screen. */
export function Header({ onBack, ...props }: Props & { onBack?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderBar
      {...props}
      leading={
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t('common.back')}
          onPress={onBack ?? navigation.goBack}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 64,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  logo: { paddingHorizontal: spacing.md },
  titles: { paddingRight: spacing.sm },
  rule: { marginHorizontal: GUTTER },
});
