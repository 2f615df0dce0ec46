import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button } from '../../components';
import { spacing } from '../../constants/metrics';
import { useReminderPermission } from '../../hooks/useReminderPermission';

/** The first item of a list header, shown only while reminders will not arrive. */
export function ReminderBanner() {
  const { t } = useTranslation();
  const { permission, hasFailed, requestPermission, openSettings } =
    useReminderPermission();
  const isDenied = permission === 'denied';
  const isOff = isDenied || permission === 'undetermined';
  if (!isOff && !hasFailed) {
    return null;
  }
  return (
    <View style={styles.container}>
      {isOff ? (
        <Banner
          tone="warning"
          icon={BellOff}
          title={t('certifications.reminders.off')}
          message={t('certifications.reminders.offMessage')}>
          <Button
            variant="secondary"
            isCompact
            label={t(
              `certifications.reminders.${isDenied ? 'openSettings' : 'turnOn'}`,
            )}
            onPress={isDenied ? openSettings : requestPermission}
          />
        </Banner>
      ) : (
        <Banner
          tone="error"
          title={t('certifications.reminders.failed')}
          message={t('certifications.reminders.failedMessage')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginBottom: spacing.md } });
