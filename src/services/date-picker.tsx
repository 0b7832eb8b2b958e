import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

export interface DatePickerProps {
  label: string;
  value: Date;
  languageTag: string;
  onChange(value: Date): void;
  onClose(): void;
}

/** An inline calendar on iOS, and a system dialog on Android. */
export function DeviceDatePicker({
  label,
  value,
  languageTag,
  onChange,
  onClose,
}: DatePickerProps) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      value={value}
      locale={languageTag}
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      onValueChange={(_, date) => {
        // Android has closed its dialog by now, and would reopen it for the new value.
        if (Platform.OS === 'android') onClose();
        onChange(date);
      }}
      onDismiss={onClose}
    />
  );
}
