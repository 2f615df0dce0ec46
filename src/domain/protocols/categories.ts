interface CategorizedProtocol {
  category: string;
  title: string;
}

const collator = new Intl.Collator('en', { numeric: true });

/** Groups by category regardless of letter case. Groups and titles are in natural order. */
export function groupByCategory<Protocol extends CategorizedProtocol>(
  protocols: readonly Protocol[],
): { category: string; protocols: Protocol[] }[] {
  const groups = new Map<string, { category: string; protocols: Protocol[] }>();
  const sortedProtocols = [...protocols].sort((left, right) =>
    collator.compare(left.title, right.title),
  );
  for (const protocol of sortedProtocols) {
    const key = protocol.category.toLowerCase();
    const group = groups.get(key) ?? {
      category: protocol.category,
      protocols: [],
    };
    group.protocols.push(protocol);
    groups.set(key, group);
  }
  return [...groups.values()].sort((left, right) =>
    collator.compare(left.category, right.category),
  );
}
