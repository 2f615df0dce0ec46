import { useNavigation } from '@react-navigation/native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '../../components';
import { spacing, TOUCH_TARGET } from '../../constants/metrics';
import { useSyncStatus } from '../../hooks/useSyncStatus';

/** The age of the offline copy. */
export function SyncLine() {
  const navigation = useNavigation();
  const { summary, isOffline } = useSyncStatus();
  const tone = isOffline ? 'warning' : 'secondary';
  return (
    <Touchable
      accessibilityLabel={summary}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.line}>
      <Icon icon={isOffline ? CloudOff : CloudCheck} size={16} tone={tone} />
      <Text variant="caption" tone={tone}>
        {summary}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_TARGET,
    marginVertical: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
