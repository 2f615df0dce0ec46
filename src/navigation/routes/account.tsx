import { AdminConsoleScreen } from '../../screens/agency/AdminConsoleScreen';
import { AgencyChoiceScreen } from '../../screens/agency/AgencyChoiceScreen';
import { RootStack } from '../stack';

export type AccountRoutes = {
  FirstAgencyChoice: undefined;
  AgencyChoice: undefined;
  AdminConsole: undefined;
  Paywall: undefined;
};

export const accountScreens = (
  <>
    <RootStack.Screen name="AgencyChoice" component={AgencyChoiceScreen} />
  </>
);

export const agencyAdminScreens = (
  <>
    <RootStack.Screen name="AdminConsole" component={AdminConsoleScreen} />
  </>
);
