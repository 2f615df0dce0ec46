import * as v from 'valibot';

const preferencesSchema = v.object({
  theme: v.picklist(['system', 'light', 'dark']),
  weightUnit: v.picklist(['kg', 'lb']),
  distanceUnit: v.picklist(['mi', 'km']),
  hasChosenAgency: v.boolean(),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;

const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  weightUnit: 'kg',
  distanceUnit: 'mi',
  hasChosenAgency: false,
};

export const PREFERENCES = {
  name: 'preferences',
  schema: preferencesSchema,
  defaultValue: DEFAULT_PREFERENCES,
};
