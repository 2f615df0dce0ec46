import { DoseResultScreen } from '../../screens/dosing/DoseResultScreen';
import { MedicationDosesScreen } from '../../screens/dosing/MedicationDosesScreen';
import { PatientSheetScreen } from '../../screens/dosing/PatientSheetScreen';
import { RootStack } from '../stack';

export type DosingTabParams = { medicationId?: string } | undefined;

export type DosingRoutes = {
  MedicationDoses: { medicationId: string };
  DoseResult: { medicationId: string; ruleId: string };
  PatientSheet: undefined;
  AdminFormulary: undefined;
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

export const formularyAdminScreens = <></>;
