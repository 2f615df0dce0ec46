import type {
  DatePickerProps,
  DatePickerService,
} from '../../src/services/device/datePicker';

function BrowserDatePicker(props: DatePickerProps) {
  return (
    <input
      autoFocus
      type={props.mode}
      aria-label={props.accessibilityLabel}
      defaultValue={props.value}
      onFocus={() => props.onChange(props.value)}
      onChange={({ target }) => {
        if (target.value !== '' && target.validity.valid) {
          props.onChange(target.value);
        }
      }}
      onKeyDown={({ key }) => key === 'Enter' && props.onClose()}
      {...(props.mode === 'date' && { min: '1900-01-01', max: '2999-12-31' })}
      style={{
        padding: 12,
        borderRadius: 14,
        border: `1px solid ${props.accentColor}`,
        background: 'transparent',
        colorScheme: props.isDark ? 'dark' : 'light',
        font: '17px system-ui',
      }}
    />
  );
}

export const datePickerStandIn: DatePickerService = { View: BrowserDatePicker };
