import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions } from 'react-native';

import {
  createStyles,
  Row,
  SegmentedControl,
  Stack,
  Text,
  useTheme,
} from '../../../components';
import { spacing } from '../../../constants/metrics';
import { fonts } from '../../../constants/typography';
import { formatWeight } from '../../../domain/dosing/formatDose';
import type { Weight, WeightUnit } from '../../../domain/dosing/weight';

const UNIT_OPTIONS = [
  { value: 'kg', label: 'kg' },
  { value: 'lb', label: 'lb' },
] as const;
const TALL_WINDOW_HEIGHT = 700;

interface Props {
  text: string;
  unit: WeightUnit;
  weight: Weight | null;
  error: string | null;
  onChangeText: (text: string) => void;
  onChangeUnit: (unit: WeightUnit) => void;
  onSubmit: () => void;
}

export function WeightDisplay({
  text,
  unit,
  weight,
  error,
  onChangeText,
  onChangeUnit,
  onSubmit,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  return (
    <Stack gap={isTall ? 'sm' : 'xs'} style={styles.display}>
      <Row
        style={[
          styles.frame,
          !!error && styles.invalid,
          isTall && styles.tallFrame,
        ]}>
        {/* A text input also takes a hardware keyboard, which vehicle tablets have. */}
        <TextInput
          accessibilityLabel={t('dosing.weight.label')}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          showSoftInputOnFocus={false}
          caretHidden
          placeholder="0"
          placeholderTextColor={colors.fieldBorder}
          maxFontSizeMultiplier={1}
          style={[styles.input, isTall && styles.tallInput]}
        />
        <SegmentedControl
          accessibilityLabel={t('dosing.weight.unit')}
          options={UNIT_OPTIONS}
          value={unit}
          onChange={onChangeUnit}
          style={styles.units}
        />
      </Row>
      <Text
        variant={isTall && !error ? 'section' : 'label'}
        tone={error ? 'error' : weight ? 'accent' : 'secondary'}
        role={error ? 'alert' : undefined}
        aria-live="polite"
        isNumeric={!error}
        isCentered
        style={isTall ? styles.tallStatus : styles.status}>
        {error ?? (weight ? formatWeight(weight) : t('dosing.weight.label'))}
      </Text>
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  display: { flexGrow: 1, justifyContent: 'center' },
  frame: {
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.accentFill,
    backgroundColor: colors.card,
  },
  tallFrame: { paddingVertical: spacing.lg, paddingRight: spacing.lg },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    fontFamily: fonts.semibold,
    fontSize: 38,
    fontVariant: ['tabular-nums'],
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tallInput: { fontSize: 50 },
  units: { width: 120, flexWrap: 'nowrap' },
  status: { lineHeight: 20 },
  tallStatus: { lineHeight: 24 },
}));
