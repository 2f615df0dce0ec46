import { OriginalPagesScreen } from '../../screens/originalPages/OriginalPagesScreen';
import { AdminManualsScreen } from '../../screens/protocolAdmin/manuals/AdminManualsScreen';
import { ManualDraftScreen } from '../../screens/protocolAdmin/manuals/ManualDraftScreen';
import { ManualImportScreen } from '../../screens/protocolAdmin/manuals/ManualImportScreen';
import type { OriginalPage } from '../../services/api/generated';
import { RootStack } from '../stack';

export type ManualRoutes = {
  AdminManuals: undefined;
  ManualImport: { importId: string };
  ManualDraft: { importId: string; protocolId: string };
  OriginalPages: {
    title: string;
    pages: OriginalPage[];
    initialIndex?: number;
  };
};

export const manualScreens = (
  <RootStack.Screen name="OriginalPages" component={OriginalPagesScreen} />
);

export const manualAdminScreens = (
  <>
    <RootStack.Screen name="AdminManuals" component={AdminManualsScreen} />
    <RootStack.Screen name="ManualImport" component={ManualImportScreen} />
    <RootStack.Screen name="ManualDraft" component={ManualDraftScreen} />
  </>
);
