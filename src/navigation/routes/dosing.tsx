import { DoseResultScreen } from '../../screens/dosing/DoseResultScreen';
import { MedicationDosesScreen } from '../../screens/dosing/MedicationDosesScreen';
import { PatientSheetScreen } from '../../screens/dosing/PatientSheetScreen';
import { AdminFormularyScreen } from '../../screens/formularyAdmin/AdminFormularyScreen';
import { AdminMedicationScreen } from '../../screens/formularyAdmin/AdminMedicationScreen';
import { FormularyImportScreen } from '../../screens/formularyAdmin/FormularyImportScreen';
import { MedicationEditorScreen } from '../../screens/formularyAdmin/MedicationEditorScreen';
import type { MedicationDetail } from '../../services/api/generated';
import { RootStack } from '../stack';

export type DosingRoutes = {
  MedicationDoses: { medicationId: string };
  DoseResult: { medicationId: string; ruleId: string };
  PatientSheet: undefined;
  AdminFormulary: undefined;
  AdminMedication: { medicationId: string };
  MedicationEditor: { detail?: MedicationDetail };
  FormularyImport: undefined;
};

export const dosingScreens = (
  <>
    <RootStack.Screen
      name="MedicationDoses"
      component={MedicationDosesScreen}
    />
    <RootStack.Screen name="DoseResult" component={DoseResultScreen} />
    <RootStack.Screen name="PatientSheet" component={PatientSheetScreen} />
  </>
);

export const formularyAdminScreens = (
  <>
    <RootStack.Screen name="AdminFormulary" component={AdminFormularyScreen} />
    <RootStack.Screen
      name="AdminMedication"
      component={AdminMedicationScreen}
    />
    <RootStack.Screen
      name="MedicationEditor"
      component={MedicationEditorScreen}
    />
    <RootStack.Screen
      name="FormularyImport"
      component={FormularyImportScreen}
    />
  </>
);
