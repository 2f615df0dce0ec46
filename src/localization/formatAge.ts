import { i18n } from './i18n';

/** "just now", "5 min ago", "3 h ago" or "2 days ago". */
export function formatAge(timeMs: number, nowMs: number): string {
  const minuteCount = Math.floor((nowMs - timeMs) / 60_000);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) {
    return i18n.t('common.time.justNow');
  }
  if (hourCount < 1) {
    return i18n.t('common.time.minutesAgo', { count: minuteCount });
  }
  return hourCount < 24
    ? i18n.t('common.time.hoursAgo', { count: hourCount })
    : i18n.t('common.time.daysAgo', { count: Math.floor(hourCount / 24) });
}
