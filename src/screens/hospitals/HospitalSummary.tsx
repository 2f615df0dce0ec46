import { useTranslation } from 'react-i18next';

import { Badge, Banner, Row, Text } from '../../components';
import { isOnDiversion } from '../../domain/hospitals/status';
import type { Hospital } from '../../domain/hospitals/types';
import {
  formatCapabilities,
  formatDiversion,
  formatRestrictions,
} from '../shared/hospitalLabels';

interface Props {
  hospital: Hospital;
  nowMs: number;
}

/** What a crew weighs in choosing a destination: capabilities and diversion. */
export function HospitalSummary({ hospital, nowMs }: Props) {
  const { t } = useTranslation();
  const capabilities = formatCapabilities(hospital);
  return (
    <>
      <Row gap="xs" isWrapping>
        {formatRestrictions(hospital).map((label) => (
          <Badge key={label} tone="warning" label={label} />
        ))}
        {capabilities.map((label) => (
          <Badge key={label} tone="secondary" label={label} />
        ))}
        {capabilities.length === 0 && (
          <Text variant="caption" tone="secondary">
            {t('hospitals.noCapabilities')}
          </Text>
        )}
      </Row>
      {isOnDiversion(hospital, nowMs) && (
        <Banner
          tone="warning"
          title={formatDiversion(hospital, nowMs)}
          message={hospital.diversionNote}
        />
      )}
    </>
  );
}
