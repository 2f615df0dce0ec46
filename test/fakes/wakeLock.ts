export function createFakeWakeLock() {
  const heldTags = new Set<string>();
  return {
    heldTags,
    acquire: async (tag: string) => void heldTags.add(tag),
    release: async (tag: string) => void heldTags.delete(tag),
  };
}
