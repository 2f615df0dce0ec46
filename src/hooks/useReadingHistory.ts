import type { ReadingHistory } from '../domain/protocols/readingHistory';
import { readingHistoryDefinition } from '../store/readingHistory';
import { useStoredValue } from './useCollection';

export function useReadingHistory() {
  const { value, isLoaded, updateValue } = useStoredValue<ReadingHistory>(
    readingHistoryDefinition,
  );
  return { history: value, isLoaded, updateHistory: updateValue };
}
