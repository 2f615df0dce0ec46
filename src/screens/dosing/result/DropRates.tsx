import { useTranslation } from 'react-i18next';

import { DetailRow, Stack, Text } from '../../../components';
import type { AmountRange } from '../../../domain/dosing/calculateDose';
import { formatAmount, formatRange } from '../../../domain/dosing/formatDose';
import {
  calculateDropsPerMinute,
  DRIP_SETS_DROPS_PER_ML,
} from '../../../domain/dosing/volume';

export function DropRates({ mlPerHour }: { mlPerHour: AmountRange }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Text variant="overline" tone="secondary" role="heading">
        {t('dosing.result.dropsTitle')}
      </Text>
      {DRIP_SETS_DROPS_PER_ML.map((dropsPerMl) => (
        <DetailRow
          key={dropsPerMl}
          label={t('dosing.result.dripSet', { dropsPerMl })}
          value={formatRange(mlPerHour, (rate) =>
            formatAmount(calculateDropsPerMinute(rate, dropsPerMl)),
          )}
        />
      ))}
    </Stack>
  );
}
