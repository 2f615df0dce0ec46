import * as v from 'valibot';

import { type StoredValueDefinition, useStoredValue } from './useCollection';

const preferencesSchema = v.object({
  theme: v.picklist(['system', 'light', 'dark']),
  weightUnit: v.picklist(['kg', 'lb']),
  distanceUnit: v.picklist(['mi', 'km']),
  hasChosenAgency: v.boolean(),
});

type Preferences = v.InferOutput<typeof preferencesSchema>;

const preferencesDefinition: StoredValueDefinition<Preferences> = {
  name: 'preferences',
  schema: preferencesSchema,
  defaultValue: {
    theme: 'system',
    weightUnit: 'kg',
    distanceUnit: 'mi',
    hasChosenAgency: false,
  },
};

export function usePreferences() {
  const { value, isLoaded, updateValue } = useStoredValue(
    preferencesDefinition,
  );
  return {
    preferences: value,
    isLoaded,
    setPreferences: (changes: Partial<Preferences>) =>
      void updateValue((preferences) => ({ ...preferences, ...changes })),
  };
}
