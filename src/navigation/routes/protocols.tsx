import { AdminProtocolScreen } from '../../screens/protocolAdmin/AdminProtocolScreen';
import { AdminProtocolsScreen } from '../../screens/protocolAdmin/AdminProtocolsScreen';
import { ProtocolEditorScreen } from '../../screens/protocolAdmin/ProtocolEditorScreen';
import { ProtocolHistoryScreen } from '../../screens/protocolAdmin/ProtocolHistoryScreen';
import { ProtocolDetailScreen } from '../../screens/protocols/ProtocolDetailScreen';
import { RootStack } from '../stack';

export type ProtocolRoutes = {
  ProtocolDetail: { protocolId: string; sectionAnchor?: string };
  AdminProtocols: undefined;
  AdminProtocol: { protocolId: string };
  ProtocolEditor: { protocolId?: string };
  ProtocolHistory: { protocolId: string };
};

export const protocolScreens = (
  <RootStack.Screen name="ProtocolDetail" component={ProtocolDetailScreen} />
);

export const protocolAdminScreens = (
  <>
    <RootStack.Screen name="AdminProtocols" component={AdminProtocolsScreen} />
    <RootStack.Screen name="AdminProtocol" component={AdminProtocolScreen} />
    <RootStack.Screen name="ProtocolEditor" component={ProtocolEditorScreen} />
    <RootStack.Screen
      name="ProtocolHistory"
      component={ProtocolHistoryScreen}
    />
  </>
);
