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
import {
  formatWeightKg,
  formatWeightLb,
} from '../../../domain/dosing/formatDose';
import type { Weight } from '../../../domain/dosing/weight';
import { useNow } from '../../../hooks/useNow';
import { formatAge } from '../../../localization/formatAge';
import { useNewPatient } from './useNewPatient';

interface Props {
  weight: Weight & { enteredAtMs: number };
  onConfirm: () => void;
  onEditWeight: () => void;
}

export function WeightConfirmation({ weight, onConfirm, onEditWeight }: Props) {
  const { t } = useTranslation();
  const startNewPatient = useNewPatient();
  const age = formatAge(weight.enteredAtMs, useNow());
  const weightText = formatWeightKg(weight.kg);
  return (
    <ScrollBody>
      <Stack gap="sm" style={styles.summary}>
        <IconSquare icon={Clock} tone="warning" size={56} />
        <Text variant="title" role="heading" isCentered>
          {t('dosing.weight.confirmTitle')}
        </Text>
        <Row isWrapping style={styles.weights}>
          <Text variant="display" isNumeric>
            {weightText}
          </Text>
          <Text variant="section" tone="secondary" isNumeric>
            {formatWeightLb(weight.lb)}
          </Text>
        </Row>
        <Text tone="secondary" isCentered>
          {t('dosing.weight.confirmMessage', { age })}
        </Text>
      </Stack>
      <Stack gap="sm">
        <Button
          label={t('dosing.weight.confirm', { weight: weightText })}
          onPress={onConfirm}
        />
        <Button
          variant="secondary"
          label={t('dosing.newPatient.label')}
          onPress={() => void startNewPatient()}
        />
        <Button
          variant="link"
          label={t('dosing.weight.enterAnother')}
          onPress={onEditWeight}
        />
      </Stack>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  weights: { alignItems: 'baseline', justifyContent: 'center' },
});
