import { AdminConsoleScreen } from '../../screens/agency/AdminConsoleScreen';
import { AgencyChoiceScreen } from '../../screens/agency/AgencyChoiceScreen';
import { AgencyDetailsScreen } from '../../screens/agency/AgencyDetailsScreen';
import { MembersScreen } from '../../screens/agency/MembersScreen';
import { PaywallScreen } from '../../screens/billing/PaywallScreen';
import { ChangePasswordScreen } from '../../screens/settings/ChangePasswordScreen';
import { SyncStatusScreen } from '../../screens/settings/SyncStatusScreen';
import { RootStack } from '../stack';

export type AccountRoutes = {
  FirstAgencyChoice: undefined;
  AgencyChoice: undefined;
  ChangePassword: undefined;
  Paywall: undefined;
  SyncStatus: undefined;
  AdminConsole: undefined;
  AdminAgency: undefined;
  AdminMembers: undefined;
};

export const accountScreens = (
  <>
    <RootStack.Screen name="AgencyChoice" component={AgencyChoiceScreen} />
    <RootStack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <RootStack.Screen name="Paywall" component={PaywallScreen} />
    <RootStack.Screen name="SyncStatus" component={SyncStatusScreen} />
  </>
);

export const agencyAdminScreens = (
  <>
    <RootStack.Screen name="AdminConsole" component={AdminConsoleScreen} />
    <RootStack.Screen name="AdminAgency" component={AgencyDetailsScreen} />
    <RootStack.Screen name="AdminMembers" component={MembersScreen} />
  </>
);
