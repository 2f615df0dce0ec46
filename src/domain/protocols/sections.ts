/** `start` and `end` are offsets into the protocol's `bodyMd`, assigned by the server. */
export interface ProtocolSection {
  anchor: string;
  heading: string;
  start: number;
  end: number;
}

export function getSectionMarkdown(
  protocol: { bodyMd: string },
  section: ProtocolSection,
): string {
  return protocol.bodyMd.slice(section.start, section.end);
}
