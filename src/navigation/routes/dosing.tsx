export type DosingTabParams = { medicationId?: string } | undefined;

export type DosingRoutes = { AdminFormulary: undefined };

export const formularyAdminScreens = <></>;
