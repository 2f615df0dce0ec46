export type ProtocolRoutes = {
  ProtocolDetail: { protocolId: string; sectionAnchor?: string };
  AdminProtocols: undefined;
  AdminProtocol: { protocolId: string };
  ProtocolEditor: { protocolId?: string };
};

export const protocolScreens = <></>;

export const protocolAdminScreens = <></>;
