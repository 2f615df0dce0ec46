import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { AccountRoutes } from './routes/account';
import type { AssistantRoutes } from './routes/assistant';
import type { DosingRoutes } from './routes/dosing';
import type { HospitalRoutes } from './routes/hospitals';
import type { ManualRoutes } from './routes/manuals';
import type { NarrativeRoutes } from './routes/narratives';
import type { ProtocolRoutes } from './routes/protocols';
import type { ShiftRoutes } from './routes/shifts';
import type { AuthRoutes } from './SignedOutRoot';
import type { TabsRoute } from './Tabs';

type Routes = AccountRoutes &
  AssistantRoutes &
  AuthRoutes &
  DosingRoutes &
  HospitalRoutes &
  ManualRoutes &
  NarrativeRoutes &
  ProtocolRoutes &
  ShiftRoutes &
  TabsRoute;

export const RootStack = createNativeStackNavigator<Routes>();

type RootStackNavigator = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackNavigator {}
}
