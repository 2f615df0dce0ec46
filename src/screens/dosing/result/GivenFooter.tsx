import type Big from 'big.js';

import Undo2 from 'lucide-react-native/icons/undo-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  IconButton,
  playResultHaptic,
  Row,
  Stack,
  Text,
} from '../../../components';
import { spacing } from '../../../constants/metrics';
import {
  formatEntry,
  summarizeMedication,
} from '../../../domain/callLog/callLog';
import {
  type CalculatedDose,
  isSingleValue,
} from '../../../domain/dosing/calculateDose';
import { formatAmount } from '../../../domain/dosing/formatDose';
import type { DoseEntry } from '../../../domain/dosing/listDoses';
import { useCallLog } from '../../../hooks/useCallLog';
import { usePatient } from '../../../hooks/usePatient';
import { formatAge } from '../../../localization/formatAge';
import { useUndoDose } from '../useUndoDose';
import { GivenAmountSheet } from './GivenAmountSheet';

// A glove in a moving vehicle often lands twice.
const DOUBLE_TAP_WINDOW_MS = 700;

interface Props {
  entry: DoseEntry;
  dose: CalculatedDose;
}

export function GivenFooter({ entry: { medication, rule }, dose }: Props) {
  const { t } = useTranslation();
  const { openLog, nowMs, recordDose } = useCallLog();
  const { markUsed } = usePatient();
  const undoDose = useUndoDose();
  const [isAskingAmount, setIsAskingAmount] = useState(false);
  const lastRecordedAtMs = useRef(0);
  const summary = summarizeMedication(openLog, medication.name);

  function recordAmount(amount: Big) {
    setIsAskingAmount(false);
    if (
      Math.abs(Date.now() - lastRecordedAtMs.current) < DOUBLE_TAP_WINDOW_MS
    ) {
      return;
    }
    lastRecordedAtMs.current = Date.now();
    markUsed();
    playResultHaptic('success');
    void recordDose({
      medicationName: medication.name,
      amount: formatAmount(amount),
      unit: rule.unit,
      isInfusion: rule.isInfusion,
      route: rule.route,
    });
  }

  return (
    <Row gap="xs">
      {summary ? (
        <>
          <Stack gap="none" isFlexible accessible aria-live="polite">
            <Text
              variant="bodyStrong"
              tone="success"
              maxFontSizeMultiplier={1.3}>
              {t('dosing.given.last', {
                age: formatAge(summary.lastEntry.givenAtMs, nowMs),
              })}
            </Text>
            <Text variant="caption" isNumeric maxFontSizeMultiplier={1.3}>
              {summary.totalText
                ? t('dosing.given.total', {
                    total: summary.totalText,
                    count: summary.doseCount,
                  })
                : t('dosing.given.count', { count: summary.doseCount })}
            </Text>
          </Stack>
          <IconButton
            icon={Undo2}
            tone="secondary"
            accessibilityLabel={t('dosing.given.undo', {
              entry: formatEntry(summary.lastEntry),
            })}
            onPress={() => void undoDose(summary.lastEntry)}
          />
        </>
      ) : (
        <Stack isFlexible>
          <Text tone="secondary" maxFontSizeMultiplier={1.3}>
            {t('dosing.given.none')}
          </Text>
        </Stack>
      )}
      <Button
        label={t('dosing.given.action')}
        onPress={() =>
          isSingleValue(dose.amount)
            ? recordAmount(dose.amount.low)
            : setIsAskingAmount(true)
        }
        style={styles.button}
      />
      {isAskingAmount && (
        <GivenAmountSheet
          range={dose.amount}
          rule={rule}
          onRecord={recordAmount}
          onClose={() => setIsAskingAmount(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // It never moves, so a second tap cannot land on Undo.
  button: { minWidth: '36%', paddingHorizontal: spacing.md },
});
