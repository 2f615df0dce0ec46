import { CeEntryEditScreen } from '../../screens/certifications/CeEntryEditScreen';
import { CertificationDetailScreen } from '../../screens/certifications/CertificationDetailScreen';
import { CertificationEditScreen } from '../../screens/certifications/CertificationEditScreen';
import { CertificationRenewalScreen } from '../../screens/certifications/CertificationRenewalScreen';
import { CertificationsScreen } from '../../screens/certifications/CertificationsScreen';
import {
  NewJobScreen,
  PaySettingsScreen,
} from '../../screens/shifts/JobEditScreens';
import { JobsScreen } from '../../screens/shifts/JobsScreen';
import { RotationScreen } from '../../screens/shifts/RotationScreen';
import { ShiftEditScreen } from '../../screens/shifts/ShiftEditScreen';
import { ShiftsScreen } from '../../screens/shifts/ShiftsScreen';
import { RootStack } from '../stack';

export type ShiftRoutes = {
  Shifts: undefined;
  /** Without `shiftId`, adds a shift on `date`. */
  ShiftEdit: { shiftId?: string; date?: string };
  Rotation: { date: string };
  Jobs: undefined;
  NewJob: undefined;
  /** `null` is the main job. */
  PaySettings: { jobId: string | null };
  Certifications: undefined;
  CertificationDetail: { certificationId: string };
  CertificationEdit: { certificationId?: string };
  CertificationRenewal: { certificationId: string };
  CeEntryEdit: {
    certificationId: string;
    cycleIndex: number;
    entryId?: string;
  };
};

export const shiftScreens = (
  <>
    <RootStack.Screen name="Shifts" component={ShiftsScreen} />
    <RootStack.Screen name="ShiftEdit" component={ShiftEditScreen} />
    <RootStack.Screen name="Rotation" component={RotationScreen} />
    <RootStack.Screen name="Jobs" component={JobsScreen} />
    <RootStack.Screen name="NewJob" component={NewJobScreen} />
    <RootStack.Screen name="PaySettings" component={PaySettingsScreen} />
    <RootStack.Screen name="Certifications" component={CertificationsScreen} />
    <RootStack.Screen
      name="CertificationDetail"
      component={CertificationDetailScreen}
    />
    <RootStack.Screen
      name="CertificationEdit"
      component={CertificationEditScreen}
    />
    <RootStack.Screen
      name="CertificationRenewal"
      component={CertificationRenewalScreen}
    />
    <RootStack.Screen name="CeEntryEdit" component={CeEntryEditScreen} />
  </>
);
