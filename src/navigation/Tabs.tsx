import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Hospital from 'lucide-react-native/icons/hospital';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import Syringe from 'lucide-react-native/icons/syringe';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, useTheme } from '../components';
import { fonts } from '../constants/typography';
import { DosingScreen } from '../screens/dosing/DosingScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { HospitalsScreen } from '../screens/hospitals/HospitalsScreen';
import { ProtocolsScreen } from '../screens/protocols/ProtocolsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { renderLockableScreen, renderOpenScreen } from './layouts';
import type { HospitalsTabParams } from './routes/hospitals';

const TAB_BAR_HEIGHT = 60;
const TAB_ICONS = {
  Home: House,
  Protocols: BookOpen,
  Dosing: Syringe,
  Hospitals: Hospital,
  Settings,
};

type TabRoutes = {
  Home: undefined;
  Protocols: undefined;
  Dosing: undefined;
  Hospitals: HospitalsTabParams;
  Settings: undefined;
};

export type TabsRoute = { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={renderOpenScreen}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarAccessibilityLabel: t('common.tabLabel', {
          name: t(`common.tabs.${route.name}`),
        }),
        tabBarIcon: ({ focused }) => (
          <Icon
            icon={TAB_ICONS[route.name]}
            size={24}
            tone={focused ? 'accent' : 'secondary'}
          />
        ),
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: fonts.semibold,
          fontWeight: 'normal',
          fontSize: 11,
          lineHeight: 15,
          marginHorizontal: -4,
          maxWidth: 80,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + bottom,
          paddingTop: 3,
          backgroundColor: colors.card,
          borderColor: colors.cardBorder,
        },
      })}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Group screenLayout={renderLockableScreen}>
        <Tab.Screen name="Protocols" component={ProtocolsScreen} />
        <Tab.Screen name="Dosing" component={DosingScreen} />
        <Tab.Screen name="Hospitals" component={HospitalsScreen} />
      </Tab.Group>
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
