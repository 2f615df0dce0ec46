import { getLocalDate } from '../domain/calendarDate';
import { useNow } from './useNow';

/** The local calendar date, which changes at midnight while the screen is open. */
export function useToday(): string {
  return getLocalDate(new Date(useNow()));
}
