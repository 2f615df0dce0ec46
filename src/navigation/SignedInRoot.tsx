import { useAccount } from '../hooks/useAccount';
import { useStoredValue } from '../hooks/useCollection';
import { usePreferences } from '../hooks/usePreferences';
import { AgencyChoiceScreen } from '../screens/agency/AgencyChoiceScreen';
import { ENTITLEMENT } from '../store/entitlement';
import { BackgroundWork } from './BackgroundWork';
import { renderLockableScreen, renderOpenScreen } from './layouts';
import { NavigationShell } from './NavigationShell';
import { accountScreens, agencyAdminScreens } from './routes/account';
import { assistantScreens } from './routes/assistant';
import { dosingScreens, formularyAdminScreens } from './routes/dosing';
import { hospitalAdminScreens } from './routes/hospitals';
import { manualAdminScreens, manualScreens } from './routes/manuals';
import { narrativeScreens } from './routes/narratives';
import { protocolAdminScreens, protocolScreens } from './routes/protocols';
import { shiftScreens } from './routes/shifts';
import { RootStack } from './stack';
import { Tabs } from './Tabs';

export function SignedInRoot() {
  const { preferences, isLoaded } = usePreferences();
  const { agencyId, isAdmin } = useAccount();
  const entitlement = useStoredValue(ENTITLEMENT);
  if (!isLoaded || !entitlement.isLoaded) {
    return null;
  }
  const needsAgencyChoice = agencyId === null && !preferences.hasChosenAgency;
  return (
    <NavigationShell theme={preferences.theme}>
      <RootStack.Navigator
        screenOptions={{
          headerShown: false,
          // On iOS 26, any rightward drag would otherwise leave the screen.
          fullScreenGestureEnabled: false,
        }}
        screenLayout={renderOpenScreen}>
        {needsAgencyChoice ? (
          <RootStack.Screen
            name="FirstAgencyChoice"
            component={AgencyChoiceScreen}
          />
        ) : (
          <RootStack.Screen name="Tabs" component={Tabs} />
        )}
        {accountScreens}
        {shiftScreens}
        <RootStack.Group screenLayout={renderLockableScreen}>
          {protocolScreens}
          {dosingScreens}
          {manualScreens}
          {assistantScreens}
          {narrativeScreens}
          {isAdmin && (
            <>
              {agencyAdminScreens}
              {protocolAdminScreens}
              {manualAdminScreens}
              {formularyAdminScreens}
              {hospitalAdminScreens}
            </>
          )}
        </RootStack.Group>
      </RootStack.Navigator>
      <BackgroundWork />
    </NavigationShell>
  );
}
