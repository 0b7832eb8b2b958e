import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Platform } from 'react-native';

import { type CalendarDate, getToday, toCalendarDate } from '@/lib/dates/calendar-date';
import { LANGUAGE_TAGS } from '@/lib/i18n/language';
import { useLocale } from '@/lib/i18n/use-locale';
import { useServices } from '@/services/services';

import { Column } from './column';
import { Field, type FieldProps } from './field';
import { IconButton } from './icon-button';
import { PickerButton } from './picker-button';
import { Row } from './row';

interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  /** Receives null only if the field is optional. */
  onChange(value: CalendarDate | null): void;
}

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps) {
  const { label, error, optional } = fieldProps;
  const { t, formatDate, language } = useLocale();
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker() {
    // The iOS calendar shows today as selected, and reports no change when today is tapped.
    if (Platform.OS === 'ios' && !value) onChange(getToday());
    setIsOpen(!isOpen);
  }

  function clearValue() {
    setIsOpen(false);
    onChange(null);
  }

  return (
    <Field {...fieldProps}>
      <Row gap="xs">
        <Column grow>
          <PickerButton
            label={label}
            valueText={value ? formatDate(value) : undefined}
            placeholder={t('forms.selectDate')}
            icon={Calendar}
            isOpen={isOpen}
            hasError={!!error}
            onPress={togglePicker}
          />
        </Column>
        {optional && !!value && (
          <IconButton
            icon={X}
            label={t('forms.clear', { label })}
            variant="plain"
            onPress={clearValue}
          />
        )}
      </Row>
      {isOpen && (
        <DatePicker
          label={label}
          value={parseISO(value ?? getToday())}
          languageTag={LANGUAGE_TAGS[language]}
          onChange={(date) => onChange(toCalendarDate(date))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
