import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Logo, Screen, ScrollBody, Stack, Text } from '../../components';
import { spacing } from '../../constants/metrics';
import { fonts } from '../../constants/typography';

const WORDMARK_TRACKING = 9;

export function AuthLayout({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollBody contentContainerStyle={styles.content}>
        <Stack gap="xs" style={styles.brand}>
          <Logo size={76} isGlowing />
          <Text role="heading" allowFontScaling={false} style={styles.wordmark}>
            {t('common.appName')}
          </Text>
          <Text
            variant="overline"
            tone="accent"
            isCentered
            style={styles.tagline}>
            {t('account.tagline')}
          </Text>
        </Stack>
        {children}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xxl, justifyContent: 'center' },
  brand: { alignItems: 'center', paddingVertical: spacing.lg },
  wordmark: {
    marginTop: spacing.lg,
    // Balances the tracking that follows the last letter.
    marginLeft: WORDMARK_TRACKING,
    fontFamily: fonts.light,
    fontSize: 32,
    lineHeight: 40,
    letterSpacing: WORDMARK_TRACKING,
    textTransform: 'uppercase',
  },
  tagline: { letterSpacing: 3 },
});
