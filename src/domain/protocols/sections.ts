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

const HEADING_SEPARATOR = ' › ';

/** Splits `Treatment › Adult` into the path of its parents and its own name. */
export function splitHeading(heading: string): {
  parentPath: string;
  name: string;
} {
  const names = heading.split(HEADING_SEPARATOR);
  const name = names.pop() ?? '';
  return { parentPath: names.join(HEADING_SEPARATOR), name };
}
