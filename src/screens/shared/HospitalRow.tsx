import { useTranslation } from 'react-i18next';

import { Badge, RecordRow, Row } from '../../components';
import { spacing } from '../../constants/metrics';
import { isOnDiversion } from '../../domain/hospitals/status';
import type { Hospital } from '../../domain/hospitals/types';
import { formatCapabilities, formatRestrictions } from './hospitalLabels';

interface Props {
  hospital: Hospital;
  nowMs: number;
  onPress: () => void;
}

/** A hospital in an alphabetical list. */
export function HospitalRow({ hospital, nowMs, onPress }: Props) {
  const { t } = useTranslation();
  const subtitle = [hospital.address, formatCapabilities(hospital).join(' · ')]
    .filter(Boolean)
    .join('\n');
  const warnings = formatRestrictions(hospital).concat(
    isOnDiversion(hospital, nowMs) ? t('hospitals.diversion.badge') : [],
  );
  return (
    <RecordRow
      title={hospital.name}
      subtitle={subtitle}
      accessibilityLabel={[hospital.name, ...warnings, subtitle].join(', ')}
      onPress={onPress}>
      {warnings.length > 0 && (
        <Row gap="xs" isWrapping style={{ marginTop: spacing.xs }}>
          {warnings.map((label) => (
            <Badge key={label} tone="warning" label={label} />
          ))}
        </Row>
      )}
    </RecordRow>
  );
}
