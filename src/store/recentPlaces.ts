import * as v from 'valibot';

const placeSchema = v.object({
  name: v.string(),
  county: v.string(),
  lat: v.number(),
  lng: v.number(),
});

/** Places that the user searched for, newest first. Never the device's position. */
export const RECENT_PLACES = {
  name: 'recentPlaces',
  schema: v.array(placeSchema),
  defaultValue: [] as v.InferOutput<typeof placeSchema>[],
};
