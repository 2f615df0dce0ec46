import dayjs from 'dayjs';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, DetailRow, Sheet } from '../../components';
import { calculateDistanceKm } from '../../domain/hospitals/distance';
import { isReceivingHospital } from '../../domain/hospitals/status';
import type { Coordinates, Hospital } from '../../domain/hospitals/types';
import { useServerNow } from '../../hooks/useServerNow';
import { HospitalActions } from './HospitalActions';
import { HospitalSummary } from './HospitalSummary';
import { useFormatDistance } from './useFormatDistance';

interface Props {
  hospital: Hospital;
  origin: Coordinates | null;
  onUseAsOrigin: () => void;
  /** Set for admins only. */
  onEdit: (() => void) | undefined;
  onClose: () => void;
}

export function HospitalSheet({
  hospital,
  origin,
  onUseAsOrigin,
  onEdit,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const nowMs = useServerNow();
  const formatDistance = useFormatDistance();
  const distance =
    origin && formatDistance(calculateDistanceKm(origin, hospital));
  return (
    <Sheet
      title={hospital.name}
      subtitle={distance ? t('hospitals.list.distance', { distance }) : ''}
      onClose={onClose}>
      <HospitalSummary hospital={hospital} nowMs={nowMs} />
      {!isReceivingHospital(hospital) && (
        <Banner
          tone="warning"
          title={t('hospitals.detail.notReceiving')}
          message={t('hospitals.detail.notReceivingMessage')}
        />
      )}
      <HospitalActions hospital={hospital} />
      <Card>
        <DetailRow
          label={t('hospitals.detail.address')}
          value={hospital.address || t('hospitals.detail.notListed')}
        />
        <DetailRow
          label={t('hospitals.detail.phone')}
          value={hospital.phone || t('hospitals.detail.notListed')}
        />
        <DetailRow
          label={t('hospitals.detail.status')}
          value={t(`hospitals.openingStatuses.${hospital.openingStatus}`)}
        />
        <DetailRow
          label={t('hospitals.detail.updated')}
          value={dayjs(hospital.updatedAt).format('MMM D, YYYY, HH:mm')}
        />
      </Card>
      <Button
        variant="secondary"
        icon={MapPin}
        label={t('hospitals.detail.useAsOrigin')}
        onPress={onUseAsOrigin}
      />
      {onEdit && (
        <Button
          variant="secondary"
          icon={Pencil}
          label={t('hospitals.detail.edit')}
          onPress={onEdit}
        />
      )}
    </Sheet>
  );
}
