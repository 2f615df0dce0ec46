import { manuals } from '../../../localization/en/manuals';
import { i18n } from '../../../localization/i18n';
import type { ManualImportState } from '../../../services/api/generated';

function isProblemCode(code: string): code is keyof typeof manuals.problems {
  return Object.keys(manuals.problems).includes(code);
}

/** The cause and remedy for an error code that concerns the file itself. */
export function describeProblem(code: string | null | undefined) {
  return code && isProblemCode(code)
    ? i18n.t(`manuals.problems.${code}`)
    : undefined;
}

export function describeProgress({
  processedPageCount,
  pageCount,
}: ManualImportState): string {
  if (processedPageCount === 0) return i18n.t('manuals.waiting');
  return processedPageCount === pageCount
    ? i18n.t('manuals.splitting')
    : i18n.t('manuals.reading', {
        page: processedPageCount + 1,
        total: pageCount,
      });
}

export function formatPageRange(pageNumbers: number[]): string {
  const [first, last] = [Math.min(...pageNumbers), Math.max(...pageNumbers)];
  return first === last
    ? i18n.t('manuals.page', { page: first })
    : i18n.t('manuals.pageRange', { first, last });
}
