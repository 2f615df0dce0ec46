import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { useAccess } from '../../hooks/useAccess';
import { useAccount } from '../../hooks/useAccount';
import { useCollection } from '../../hooks/useCollection';
import { useExpiringCertifications } from '../../hooks/useExpiringCertifications';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNextShift } from '../../hooks/useNextShift';
import { useNow } from '../../hooks/useNow';
import { useAreProtocolsLoaded, useRecords } from '../../hooks/useRecords';
import { NARRATIVE_DRAFTS } from '../../store/narrativeDrafts';

function useShiftStatus(): string {
  const { t } = useTranslation();
  const shift = useNextShift();
  const now = useNow();
  if (!shift) {
    return t('home.status.noShift');
  }
  const time = dayjs(shift.isInProgress ? shift.end : shift.start);
  const format = time.diff(now, 'day') < 6 ? 'ddd HH:mm' : 'MMM D';
  return t(
    shift.isInProgress ? 'home.status.onShift' : 'home.status.nextShift',
    { time: time.format(format) },
  );
}

function useCertificationStatus(): string {
  const { t } = useTranslation();
  const count = useRecords('certification').length;
  const expiringCount = useExpiringCertifications().length;
  return expiringCount > 0
    ? t('home.status.toRenew', { count: expiringCount })
    : t('home.status.certifications', { count });
}

/** The live line of each tile. */
export function useTileStatuses() {
  const { t } = useTranslation();
  const lockedStatus =
    useAccess().access.state === 'expired'
      ? t('home.status.locked')
      : undefined;
  const noAgencyStatus =
    useAccount().agencyId === null ? t('home.status.noAgency') : undefined;
  const unavailableStatus = lockedStatus ?? noAgencyStatus;
  const isOnline = useIsOnline();
  const areProtocolsLoaded = useAreProtocolsLoaded();
  const protocolCount = useRecords('protocol').length;
  const medicationCount = useRecords('medication').length;
  const hospitalCount = useRecords('hospital').length;
  const draftCount = useCollection(NARRATIVE_DRAFTS).items.length;
  return {
    assistant:
      unavailableStatus ??
      t(isOnline ? 'home.status.assistant' : 'home.status.assistantOffline'),
    protocols:
      unavailableStatus ??
      (areProtocolsLoaded
        ? t('home.status.protocols', { count: protocolCount })
        : t('common.loading')),
    dosing:
      unavailableStatus ??
      t('home.status.medications', { count: medicationCount }),
    hospitals:
      unavailableStatus ?? t('home.status.hospitals', { count: hospitalCount }),
    narrative: lockedStatus ?? t('home.status.drafts', { count: draftCount }),
    shifts: useShiftStatus(),
    certifications: useCertificationStatus(),
    admin: lockedStatus ?? t('home.status.admin'),
  };
}
