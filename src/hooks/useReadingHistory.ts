import type { ReadingHistory } from '../domain/protocols/readingHistory';
import { READING_HISTORY } from '../store/readingHistory';
import { useStoredValue } from './useCollection';

export function useReadingHistory() {
  const { value, isLoaded, updateValue } =
    useStoredValue<ReadingHistory>(READING_HISTORY);
  return { history: value, isLoaded, updateHistory: updateValue };
}
