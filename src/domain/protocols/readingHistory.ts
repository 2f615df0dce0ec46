const MAX_RECENT_COUNT = 3;

/** What one user has opened and starred on this device. */
export interface ReadingHistory {
  favoriteIds: string[];
  /** Most recent first. */
  recentIds: string[];
  openedVersionsById: Record<string, number>;
}

interface ProtocolVersion {
  id: string;
  version: number;
  verifiedAt: string | null;
}

export function recordOpening(
  history: ReadingHistory,
  id: string,
  version: number,
): ReadingHistory {
  return {
    ...history,
    recentIds: [...new Set([id, ...history.recentIds])].slice(
      0,
      MAX_RECENT_COUNT,
    ),
    openedVersionsById: { ...history.openedVersionsById, [id]: version },
  };
}

export function toggleFavorite(
  history: ReadingHistory,
  id: string,
): ReadingHistory {
  const { favoriteIds } = history;
  return {
    ...history,
    favoriteIds: favoriteIds.includes(id)
      ? favoriteIds.filter((favoriteId) => favoriteId !== id)
      : [...favoriteIds, id],
  };
}

/** True for an edit that the user has not opened. Edits older than their account do not count. */
export function hasUnreadUpdate(
  history: ReadingHistory,
  { id, version, verifiedAt }: ProtocolVersion,
  accountCreatedAt: string,
): boolean {
  const openedVersion = history.openedVersionsById[id];
  if (openedVersion !== undefined) return version > openedVersion;
  return (
    version > 1 &&
    verifiedAt !== null &&
    Date.parse(verifiedAt) > Date.parse(accountCreatedAt)
  );
}
