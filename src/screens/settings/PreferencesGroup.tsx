import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Weight from 'lucide-react-native/icons/weight';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl, SettingsGroup, SettingsRow } from '../../components';
import { spacing } from '../../constants/metrics';
import { usePreferences } from '../../hooks/usePreferences';

const WEIGHT_UNITS = ['kg', 'lb'] as const;
const DISTANCE_UNITS = ['mi', 'km'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export function PreferencesGroup() {
  const { t } = useTranslation();
  const { preferences, setPreferences } = usePreferences();
  return (
    <SettingsGroup title={t('settings.groups.preferences')}>
      <SettingsRow
        icon={Weight}
        label={t('settings.weight.label')}
        trailing={
          <SegmentedControl
            accessibilityLabel={t('settings.weight.label')}
            options={WEIGHT_UNITS.map((value) => ({
              value,
              label: t(`settings.weight.${value}`),
            }))}
            value={preferences.weightUnit}
            onChange={(weightUnit) => setPreferences({ weightUnit })}
          />
        }
      />
      <SettingsRow
        icon={Ruler}
        label={t('settings.distance.label')}
        trailing={
          <SegmentedControl
            accessibilityLabel={t('settings.distance.label')}
            options={DISTANCE_UNITS.map((value) => ({
              value,
              label: t(`settings.distance.${value}`),
            }))}
            value={preferences.distanceUnit}
            onChange={(distanceUnit) => setPreferences({ distanceUnit })}
          />
        }
      />
      <View style={styles.theme}>
        <SettingsRow icon={SunMoon} label={t('settings.theme.label')} />
        <SegmentedControl
          accessibilityLabel={t('settings.theme.label')}
          options={THEMES.map((value) => ({
            value,
            label: t(`settings.theme.${value}`),
          }))}
          value={preferences.theme}
          onChange={(theme) => setPreferences({ theme })}
        />
      </View>
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  theme: { paddingBottom: spacing.md },
});
