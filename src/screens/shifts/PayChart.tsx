import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, createStyles, Row, Text, Touchable } from '../../components';
import { spacing } from '../../constants/metrics';
import type { Period } from '../../domain/pay/periods';
import type { PayTotals } from '../../domain/pay/summary';
import {
  formatMoney,
  formatMonthDay,
  formatPeriod,
  formatWholeDollars,
} from './format';

const MAX_BAR_HEIGHT = 96;
const LABEL_PROPS = {
  variant: 'caption',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.2,
} as const;

interface Bar {
  period: Period;
  totals: PayTotals;
  isSelected: boolean;
  onPress: () => void;
}

export function PayChart({ bars }: { bars: readonly Bar[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxCents = Math.max(1, ...bars.map((bar) => bar.totals.grossCents));
  const getHeight = (cents: number) => (cents / maxCents) * MAX_BAR_HEIGHT;

  function renderBar({ period, totals, isSelected, onPress }: Bar) {
    const tone = isSelected ? 'text' : 'secondary';
    return (
      <Touchable
        key={period.firstDay}
        accessibilityLabel={`${formatPeriod(period)}, ${formatMoney(totals.grossCents)}`}
        aria-selected={isSelected}
        onPress={onPress}
        style={[styles.column, isSelected && styles.selected]}>
        <Text {...LABEL_PROPS} tone={tone} style={styles.label}>
          {formatWholeDollars(totals.grossCents)}
        </Text>
        <View style={styles.bar}>
          {totals.premiumCents > 0 && (
            <View
              style={[
                styles.premium,
                { height: getHeight(totals.premiumCents) },
              ]}
            />
          )}
          <View
            style={[styles.base, { height: getHeight(totals.baseCents) }]}
          />
        </View>
        <Text {...LABEL_PROPS} tone={tone} style={styles.label}>
          {formatMonthDay(period.firstDay)}
        </Text>
      </Touchable>
    );
  }

  return (
    <Card>
      <Text variant="overline" tone="secondary" role="heading">
        {t('shifts.pay.chart')}
      </Text>
      <Row gap="none" style={styles.plot}>
        {bars.map(renderBar)}
      </Row>
      <Row isWrapping aria-hidden>
        {(['base', 'premium'] as const).map((series) => (
          <Row key={series} gap="xs">
            <View style={[styles.swatch, styles[series]]} />
            <Text variant="caption" tone="secondary">
              {t(`shifts.pay.${series}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  plot: { alignItems: 'stretch', marginHorizontal: -spacing.sm },
  column: {
    flex: 1,
    minHeight: MAX_BAR_HEIGHT + 60,
    paddingVertical: spacing.sm,
    gap: spacing.xs,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  selected: { backgroundColor: colors.tints.accent },
  bar: {
    width: '56%',
    gap: 2,
    borderRadius: 6,
    overflow: 'hidden',
  },
  base: { minHeight: 2, backgroundColor: colors.accentFill },
  premium: { backgroundColor: colors.success },
  label: { fontSize: 11 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
}));
