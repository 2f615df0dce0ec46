import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import {
  countDaysLeft,
  getCertificationState,
} from '../../domain/certifications/expiry';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../localization/formatDate';
import type { RecordOf } from '../../services/sync/recordTypes';

const APPEARANCES = {
  valid: { tone: 'success', icon: ShieldCheck },
  expiring: { tone: 'warning', icon: Clock },
  expired: { tone: 'error', icon: CircleX },
} as const;

export function useExpiryStatus(certification: RecordOf<'certification'>) {
  const { t } = useTranslation();
  const today = useToday();
  const state = getCertificationState(certification, today);
  const daysLeft = countDaysLeft(certification.expiresOn, today);
  const isExpired = state === 'expired';
  return {
    ...APPEARANCES[state],
    state,
    label: t(`certifications.states.${state}`),
    countdown: t(`certifications.${isExpired ? 'daysAgo' : 'daysLeft'}`, {
      count: Math.abs(daysLeft),
    }),
    dateText: t(`certifications.${isExpired ? 'expired' : 'expires'}`, {
      date: formatDate(certification.expiresOn),
    }),
  };
}
