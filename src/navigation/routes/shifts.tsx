export type ShiftRoutes = {
  Shifts: undefined;
  Certifications: undefined;
  CertificationDetail: { certificationId: string };
};

export const shiftScreens = <></>;
