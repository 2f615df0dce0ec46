import { PREFERENCES, type Preferences } from '../store/preferences';
import { useStoredValue } from './useCollection';

export function usePreferences() {
  const { value, isLoaded, updateValue } = useStoredValue(PREFERENCES);
  return {
    preferences: value,
    isLoaded,
    setPreferences: (changes: Partial<Preferences>) =>
      void updateValue((preferences) => ({ ...preferences, ...changes })),
  };
}
