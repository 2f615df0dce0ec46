import type { OriginalPage } from '../../services/api/generated';

export type ManualRoutes = {
  AdminManuals: undefined;
  OriginalPages: { title: string; pages: OriginalPage[] };
};

export const manualScreens = <></>;

export const manualAdminScreens = <></>;
