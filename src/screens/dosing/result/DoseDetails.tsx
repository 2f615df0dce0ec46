import { useTranslation } from 'react-i18next';

import { DetailRow, Stack } from '../../../components';
import { formatWeightBand } from '../../../components/dosing/doseText';
import {
  formatConcentration,
  formatQuantity,
} from '../../../domain/dosing/formatDose';
import type { DoseEntry } from '../../../domain/dosing/listDoses';

export function DoseDetails({ entry }: { entry: DoseEntry }) {
  const { t } = useTranslation();
  const { medication, rule } = entry;
  const concentration = formatConcentration(medication);
  const weightBand = formatWeightBand(rule);
  const limitKind = rule.isInfusion ? 'Rate' : '';
  return (
    <Stack gap="sm">
      {!!concentration && (
        <DetailRow
          label={t('dosing.result.concentration')}
          value={concentration}
        />
      )}
      {rule.minSingleDose !== null && (
        <DetailRow
          label={t(`dosing.result.minimum${limitKind}`)}
          value={formatQuantity(rule.minSingleDose, rule)}
        />
      )}
      <DetailRow
        label={t(`dosing.result.maximum${limitKind}`)}
        value={
          rule.maxSingleDose === null
            ? t(
                rule.fixedDose === null
                  ? 'dosing.result.noMaximum'
                  : 'dosing.result.fixed',
              )
            : formatQuantity(rule.maxSingleDose, rule)
        }
      />
      <DetailRow label={t('dosing.result.route')} value={rule.route} />
      {!!weightBand && (
        <DetailRow label={t('dosing.result.weightBand')} value={weightBand} />
      )}
    </Stack>
  );
}
