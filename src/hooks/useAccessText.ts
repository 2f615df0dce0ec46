import { useTranslation } from 'react-i18next';

import { formatDate } from '../localization/formatDate';
import { useAccess } from './useAccess';

export function useAccessText() {
  const { t } = useTranslation();
  const { access, entitlement } = useAccess();
  return {
    state: access.state,
    headline:
      'dayCount' in access
        ? t(`billing.headline.${access.state}`, { count: access.dayCount })
        : t(`billing.headline.${access.state}`),
    detail: t(`billing.detail.${access.state}`, {
      date: entitlement?.paidThroughAt
        ? formatDate(entitlement.paidThroughAt)
        : '',
    }),
  };
}
