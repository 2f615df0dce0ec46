import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import {
  Button,
  createStyles,
  Icon,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../components';
import {
  GLOVED_TOUCH_TARGET,
  GUTTER,
  spacing,
} from '../../../constants/metrics';
import {
  formatWeightKg,
  formatWeightLb,
} from '../../../domain/dosing/formatDose';
import type { Weight } from '../../../domain/dosing/weight';
import { useNewPatient } from './useNewPatient';

interface Props {
  weight: Weight | null;
  onEditWeight: () => void;
}

/** Stays in view above every dose. */
export function PatientBar({ weight, onEditWeight }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const startNewPatient = useNewPatient();
  const title = weight ? formatWeightKg(weight.kg) : t('dosing.weight.none');
  return (
    <Row gap="sm" style={styles.bar}>
      <Touchable
        accessibilityLabel={t('dosing.weight.change', { weight: title })}
        onPress={onEditWeight}
        style={styles.weight}>
        <Stack gap="none" isFlexible>
          <Text
            variant={weight ? 'title' : 'row'}
            isNumeric
            maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          <Text
            variant="caption"
            tone="secondary"
            isNumeric
            maxFontSizeMultiplier={1.3}>
            {weight ? formatWeightLb(weight.lb) : t('dosing.weight.add')}
          </Text>
        </Stack>
        <Icon icon={Pencil} size={18} />
      </Touchable>
      <Button
        variant="secondary"
        isCompact
        label={t('dosing.newPatient.label')}
        onPress={() => void startNewPatient()}
        style={styles.newPatient}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
  weight: {
    flex: 1,
    minHeight: GLOVED_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderRadius: 12,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.tints.accent,
  },
  newPatient: { minHeight: GLOVED_TOUCH_TARGET, maxWidth: '45%' },
}));
