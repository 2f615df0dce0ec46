import { NarrativeDraftsScreen } from '../../screens/narratives/NarrativeDraftsScreen';
import { NarrativeScreen } from '../../screens/narratives/NarrativeScreen';
import { RootStack } from '../stack';

export type NarrativeRoutes = {
  Narrative: { draftId?: string } | undefined;
  NarrativeDrafts: undefined;
};

export const narrativeScreens = (
  <>
    <RootStack.Screen name="Narrative" component={NarrativeScreen} />
    <RootStack.Screen
      name="NarrativeDrafts"
      component={NarrativeDraftsScreen}
    />
  </>
);
