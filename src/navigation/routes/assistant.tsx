import { AssistantScreen } from '../../screens/assistant/AssistantScreen';
import { RootStack } from '../stack';

export type AssistantRoutes = {
  Assistant: { pinnedProtocolId?: string } | undefined;
};

export const assistantScreens = (
  <RootStack.Screen name="Assistant" component={AssistantScreen} />
);
