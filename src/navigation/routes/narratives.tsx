export type NarrativeRoutes = {
  Narrative: { draftId?: string } | undefined;
  NarrativeDrafts: undefined;
};

export const narrativeScreens = <></>;
