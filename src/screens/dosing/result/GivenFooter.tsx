import type Big from 'big.js';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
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
import { useTapGuard } from '../useTapGuard';
import { useUndoDose } from '../useUndoDose';
import { GivenAmountSheet } from './GivenAmountSheet';

interface Props {
  entry: DoseEntry;
  dose: CalculatedDose;
}

export function GivenFooter({ entry: { medication, rule }, dose }: Props) {
  const { t } = useTranslation();
  const { isLoaded, openLog, nowMs, recordDose } = useCallLog();
  const { markUsed } = usePatient();
  const { requestUndo, isUndoBlocked } = useUndoDose();
  const [isAskingAmount, setIsAskingAmount] = useState(false);
  // This button appears where the keypad's Next just was.
  const { isBlocked, blockTaps } = useTapGuard({ isBlockedAtMount: true });
  const summary = summarizeMedication(openLog, medication.name);

  function recordAmount(amount: Big) {
    setIsAskingAmount(false);
    blockTaps();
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
            isDisabled={isUndoBlocked}
            onPress={() => void requestUndo(summary.lastEntry)}
          />
        </>
      ) : (
        <Stack isFlexible>
          <Text tone="secondary" maxFontSizeMultiplier={1.3}>
            {t(isLoaded ? 'dosing.given.none' : 'dosing.given.unavailable')}
          </Text>
        </Stack>
      )}
      <Button
        label={t('dosing.given.action')}
        isDisabled={isBlocked || !isLoaded}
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
