import type Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, Sheet, TextField, useConfirm } from '../../../components';
import type { AmountRange } from '../../../domain/dosing/calculateDose';
import {
  formatDose,
  formatQuantity,
  getDoseUnitLabel,
} from '../../../domain/dosing/formatDose';
import type { DoseRule } from '../../../domain/dosing/formulary';
import { parseNumberInput } from '../../../domain/numberInput';

interface AmountProps {
  range: AmountRange;
  rule: DoseRule;
  onRecord: (amount: Big) => void;
}

/** The log records what happened, so an amount outside the range is questioned, not refused. */
function OtherAmountForm({ range, rule, onRecord }: AmountProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  async function submitAmount() {
    const parsed = parseNumberInput(text);
    if (!parsed.isValid || parsed.value.eq(0)) {
      setError(
        t(
          parsed.isValid
            ? 'dosing.given.zeroAmount'
            : `common.numberErrors.${parsed.error}`,
        ),
      );
      return;
    }
    const amount = parsed.value;
    const isConfirmed =
      (amount.gte(range.low) && amount.lte(range.high)) ||
      (await confirm({
        title: t('dosing.given.outsideRangeTitle', {
          amount: formatQuantity(amount, rule),
        }),
        message: t('dosing.given.outsideRangeMessage', {
          range: formatDose(range, rule),
        }),
        confirmLabel: t('dosing.given.record'),
      }));
    if (isConfirmed) {
      onRecord(amount);
    }
  }

  return (
    <>
      <TextField
        label={t('dosing.given.otherAmount')}
        suffix={getDoseUnitLabel(rule)}
        inputMode="decimal"
        maxLength={12}
        value={text}
        error={error}
        onChangeText={(newText) => {
          setText(newText);
          setError(undefined);
        }}
        onSubmitEditing={() => void submitAmount()}
      />
      <Button
        label={t('dosing.given.record')}
        onPress={() => void submitAmount()}
      />
    </>
  );
}

export function GivenAmountSheet({
  onClose,
  ...amountProps
}: AmountProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { range, rule, onRecord } = amountProps;
  return (
    <Sheet title={t('dosing.given.amountTitle')} onClose={onClose}>
      <Row gap="sm">
        {[range.low, range.high].map((amount) => (
          <Button
            key={amount.toString()}
            variant="tinted"
            label={formatQuantity(amount, rule)}
            onPress={() => onRecord(amount)}
            style={{ flex: 1 }}
          />
        ))}
      </Row>
      <OtherAmountForm {...amountProps} />
    </Sheet>
  );
}
