export type HospitalsTabParams = { hospitalId?: string } | undefined;

export type HospitalRoutes = { AdminHospitals: undefined };

export const hospitalAdminScreens = <></>;
