import { TextInput } from 'react-native';

import type {
  DatePickerProps,
  DatePickerService,
} from '../../src/services/device/datePicker';

function FakeDatePicker(props: DatePickerProps) {
  return (
    <TextInput
      testID="date-picker"
      value={props.value}
      onChangeText={(value) => {
        props.onChange(value);
        props.onClose();
      }}
    />
  );
}

/** Select a value with `fireEvent.changeText(screen.getByTestId('date-picker'), value)`. */
export function createFakeDatePicker(): DatePickerService {
  return { View: FakeDatePicker };
}
