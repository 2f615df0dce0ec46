import * as v from 'valibot';

export const READING_HISTORY = {
  name: 'protocolReadingHistory',
  schema: v.object({
    favoriteIds: v.array(v.string()),
    recentIds: v.array(v.string()),
    openedVersionsById: v.record(v.string(), v.number()),
  }),
  defaultValue: { favoriteIds: [], recentIds: [], openedVersionsById: {} },
};
