import type { ProtocolSection } from '../../src/domain/protocols/sections';

/** Approximates the server's section split. */
export function splitAtHeadings(bodyMd: string): ProtocolSection[] {
  let end = 0;
  return bodyMd.split(/^(?=#+ )/m).map((text) => {
    const start = end;
    end += text.length;
    const heading = /^#+ (.*)/.exec(text)?.[1] ?? 'Overview';
    return {
      anchor: heading.toLowerCase().replace(/\W+/g, '-'),
      heading,
      start,
      end,
    };
  });
}
