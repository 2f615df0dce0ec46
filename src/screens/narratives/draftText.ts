import dayjs from 'dayjs';

import type { NarrativeDraft } from '../../domain/narratives/draft';

const EXCERPT_LENGTH = 160;

export function formatCallTime(time: string | number): string {
  return dayjs(time).format('ddd, MMM D, HH:mm');
}

export function getExcerpt({ notes, narrative }: NarrativeDraft): string {
  return (notes.trim() || narrative)
    .slice(0, EXCERPT_LENGTH)
    .replace(/\s+/g, ' ');
}
