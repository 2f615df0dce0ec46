export type AssistantRoutes = {
  Assistant: { pinnedProtocolId?: string } | undefined;
};

export const assistantScreens = <></>;
