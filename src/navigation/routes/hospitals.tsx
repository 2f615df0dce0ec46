import { AdminHospitalsScreen } from '../../screens/hospitalAdmin/AdminHospitalsScreen';
import { HospitalEditorScreen } from '../../screens/hospitalAdmin/HospitalEditorScreen';
import { HospitalImportScreen } from '../../screens/hospitalAdmin/HospitalImportScreen';
import { RootStack } from '../stack';

export type HospitalsTabParams = { hospitalId?: string } | undefined;

export type HospitalRoutes = {
  AdminHospitals: undefined;
  HospitalEditor: { hospitalId?: string };
  HospitalImport: undefined;
};

export const hospitalAdminScreens = (
  <>
    <RootStack.Screen name="AdminHospitals" component={AdminHospitalsScreen} />
    <RootStack.Screen name="HospitalEditor" component={HospitalEditorScreen} />
    <RootStack.Screen name="HospitalImport" component={HospitalImportScreen} />
  </>
);
