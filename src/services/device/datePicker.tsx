import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ComponentType, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

export interface DatePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  accessibilityLabel: string;
  accentColor: string;
  isDark: boolean;
  onChange: (value: string) => void;
  onClose: () => void;
}

export interface DatePickerService {
  /** Mount it to open the picker: inline on iOS, a dialog on Android. */
  View: ComponentType<DatePickerProps>;
}

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
// Every time of day exists on January 1. The year is the current one because
// Hermes and the native picker disagree on a zone's historical offsets.
const TIME_MODE_DATE = dayjs().format('YYYY-01-01');
// The iOS picker has no 24-hour option; it follows its locale.
const LOCALE_WITH_24_HOUR_CLOCK = 'en-GB';

function parseValue(mode: DatePickerProps['mode'], value: string): Date {
  return dayjs(
    mode === 'date' ? `${value}T12:00` : `${TIME_MODE_DATE}T${value}`,
  ).toDate();
}

function IosDatePicker({ mode, value, onChange, ...props }: DatePickerProps) {
  // The picker reports only changes, so the preselected value could not be chosen otherwise.
  const reportInitialValue = useEffectEvent(() => onChange(value));
  useEffect(() => reportInitialValue(), []);

  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale={mode === 'time' ? LOCALE_WITH_24_HOUR_CLOCK : undefined}
      value={parseValue(mode, value)}
      accessibilityLabel={props.accessibilityLabel}
      accentColor={props.accentColor}
      themeVariant={props.isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) =>
        onChange(dayjs(date).format(VALUE_FORMATS[mode]))
      }
    />
  );
}

function AndroidDatePicker({ mode, value, ...props }: DatePickerProps) {
  const handleSelection = useEffectEvent((date?: Date) => {
    props.onClose();
    if (date) {
      props.onChange(dayjs(date).format(VALUE_FORMATS[mode]));
    }
  });
  const getInitialDate = useEffectEvent(() => parseValue(mode, value));

  // The library's component resets the open dialog whenever a callback prop changes identity.
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getInitialDate(),
      is24Hour: true,
      onValueChange: (_event, date) => handleSelection(date),
      onDismiss: () => handleSelection(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const deviceDatePicker: DatePickerService = {
  View: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
};
