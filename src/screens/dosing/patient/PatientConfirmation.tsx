import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  IconSquare,
  Row,
  ScrollBody,
  Stack,
  Text,
} from '../../../components';
import { getLastDoseTime } from '../../../domain/callLog/callLog';
import {
  formatWeightKg,
  formatWeightLb,
} from '../../../domain/dosing/formatDose';
import { useCallLog } from '../../../hooks/useCallLog';
import { usePatient } from '../../../hooks/usePatient';
import { formatAge } from '../../../localization/formatAge';
import { useNewPatient } from './useNewPatient';

/** There is no third choice: changing the weight here would keep the last patient's call log. */
export function PatientConfirmation() {
  const { t } = useTranslation();
  const { unconfirmedWeight: weight, confirmPatient } = usePatient();
  const { openLog, nowMs } = useCallLog();
  const startNewPatient = useNewPatient();
  return (
    <ScrollBody>
      <Stack gap="sm" style={styles.summary}>
        <IconSquare icon={Clock} tone="warning" size={56} />
        <Text variant="title" role="heading" isCentered>
          {t('dosing.confirmation.title')}
        </Text>
        {weight && (
          <>
            <Row isWrapping style={styles.weights}>
              <Text variant="display" isNumeric>
                {formatWeightKg(weight.kg)}
              </Text>
              <Text variant="section" tone="secondary" isNumeric>
                {formatWeightLb(weight.lb)}
              </Text>
            </Row>
            <Text tone="secondary" isCentered>
              {t('dosing.confirmation.weightAge', {
                age: formatAge(weight.enteredAtMs, nowMs),
              })}
            </Text>
          </>
        )}
        {openLog && (
          <Text tone="secondary" isCentered>
            {t('dosing.confirmation.doseAge', {
              age: formatAge(getLastDoseTime(openLog), nowMs),
            })}
          </Text>
        )}
      </Stack>
      <Stack gap="sm">
        <Button
          label={
            weight
              ? t('dosing.confirmation.useWeight', {
                  weight: formatWeightKg(weight.kg),
                })
              : t('dosing.confirmation.samePatient')
          }
          onPress={confirmPatient}
        />
        <Button
          variant="secondary"
          label={t('dosing.newPatient.label')}
          onPress={() => void startNewPatient()}
        />
      </Stack>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  weights: { alignItems: 'baseline', justifyContent: 'center' },
});
