import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  playResultHaptic,
  Row,
  ScrollBody,
  useBottomInset,
} from '../../../components';
import { spacing } from '../../../constants/metrics';
import {
  parseWeight,
  type WeightError,
  type WeightUnit,
} from '../../../domain/dosing/weight';
import { usePatient } from '../../../hooks/usePatient';
import { usePreferences } from '../../../hooks/usePreferences';
import { Keypad } from './Keypad';
import { WeightDisplay } from './WeightDisplay';

const MAX_TEXT_LENGTH = 6;
// On the way to "0.8", neither "0" nor "0." is an error yet.
const INCOMPLETE_TEXT_PATTERN = /^0?[.,]?$/;

const ERROR_KEYS = {
  empty: 'dosing.weight.empty',
  outOfRange: 'dosing.weight.outOfRange',
  malformed: 'common.numberErrors.malformed',
  ambiguous: 'common.numberErrors.ambiguous',
} as const satisfies Record<WeightError, string>;

interface Props {
  /** Offers to go on without a weight, to fixed doses. */
  isSkippable: boolean;
  onDone: () => void;
}

export function WeightEntry({ isSkippable, onDone }: Props) {
  const { t } = useTranslation();
  const patient = usePatient();
  const { preferences } = usePreferences();
  const bottomInset = useBottomInset();
  const [text, setText] = useState('');
  const [chosenUnit, setChosenUnit] = useState<WeightUnit>();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const unit = chosenUnit ?? preferences.weightUnit;
  const parsed = parseWeight(text, unit);
  const showsError = isSubmitted || !INCOMPLETE_TEXT_PATTERN.test(text);

  function changeText(newText: string) {
    // Leaving now must not bring back the doses of the old weight.
    patient.clearWeight();
    setIsSubmitted(false);
    setText(newText);
  }

  function submitWeight() {
    if (parsed.isValid) {
      patient.setWeight(text, unit);
      onDone();
    } else {
      playResultHaptic('error');
      setIsSubmitted(true);
    }
  }

  function skipWeight() {
    patient.skipWeight();
    onDone();
  }

  return (
    <ScrollBody
      alwaysBounceVertical={false}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottomInset + spacing.md },
      ]}>
      <WeightDisplay
        text={text}
        unit={unit}
        weight={parsed.isValid ? parsed.weight : null}
        error={
          !parsed.isValid && showsError ? t(ERROR_KEYS[parsed.error]) : null
        }
        onChangeText={changeText}
        onChangeUnit={setChosenUnit}
        onSubmit={submitWeight}
      />
      <Keypad
        value={text}
        onChange={(newText) => changeText(newText.slice(0, MAX_TEXT_LENGTH))}
      />
      <Row gap="sm" style={styles.actions}>
        {isSkippable && (
          <Button
            variant="secondary"
            label={t('dosing.weight.skip')}
            onPress={skipWeight}
          />
        )}
        <Button
          label={t('dosing.weight.next')}
          onPress={submitWeight}
          style={styles.next}
        />
      </Row>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: spacing.md },
  actions: { marginTop: spacing.xs },
  next: { flex: 1 },
});
