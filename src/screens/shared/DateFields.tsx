import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  IconButton,
  PickerField,
  Row,
  Stack,
  useTheme,
} from '../../components';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../localization/formatDate';
import { useServices } from '../../store/contexts';

interface DateField {
  /** Holds `YYYY-MM-DD`, `HH:mm` or, for no date, an empty string. */
  name: string;
  label: string;
  mode?: 'date' | 'time';
  hint?: string;
  isClearable?: boolean;
  formatValue?: (value: string) => string;
  /** Runs before the form's value changes. */
  onChange?: (value: string) => void;
}

/** A row of date and time fields of the enclosing FormProvider, with the open picker below it. */
export function DateFields({ fields }: { fields: readonly DateField[] }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { datePicker } = useServices();
  const today = useToday();
  const form = useFormContext<Record<string, string>>();
  const { errors, isSubmitted } = useFormState<Record<string, string>>();
  const values = useWatch<Record<string, string>>();
  const [openName, setOpenName] = useState<string | null>(null);
  const openField = fields.find((field) => field.name === openName);

  function changeValue(field: DateField, value: string): void {
    field.onChange?.(value);
    form.setValue(field.name, value, { shouldDirty: true });
    if (isSubmitted) {
      // One date can resolve the error of another.
      void form.trigger();
    }
  }

  function renderField(field: DateField) {
    const { name, label, mode = 'date' } = field;
    const formatValue =
      field.formatValue ?? (mode === 'date' ? formatDate : String);
    const value = values[name];
    return (
      <Row key={name} gap="xs" style={[styles.row, styles[mode]]}>
        <PickerField
          label={label}
          hint={field.hint}
          error={errors[name]?.message}
          value={value ? formatValue(value) : undefined}
          placeholder={t('shifts.input.chooseDate')}
          icon={mode === 'date' ? CalendarDays : Clock}
          onPress={() => {
            Keyboard.dismiss();
            setOpenName(openName === name ? null : name);
          }}
          style={styles.field}
        />
        {field.isClearable && !!value && (
          <View style={styles.clearButton}>
            <IconButton
              icon={X}
              tone="secondary"
              accessibilityLabel={t('shifts.input.clearDate', { label })}
              onPress={() => {
                setOpenName(null);
                changeValue(field, '');
              }}
            />
          </View>
        )}
      </Row>
    );
  }

  return (
    <Stack gap="sm">
      <Row style={styles.row}>{fields.map(renderField)}</Row>
      {openField && (
        <datePicker.View
          key={openField.name}
          mode={openField.mode ?? 'date'}
          value={values[openField.name] || today}
          accessibilityLabel={openField.label}
          accentColor={colors.accent}
          isDark={isDark}
          onChange={(value) => changeValue(openField, value)}
          onClose={() => setOpenName(null)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  date: { flex: 3 },
  time: { flex: 2 },
  field: { flex: 1 },
  // Level with the field's frame, below its label.
  clearButton: { marginTop: 26 },
});
