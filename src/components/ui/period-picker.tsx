import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { formatPeriod, type Period } from '@/lib/dates/period';
import { useLocale } from '@/lib/i18n/use-locale';

import { InlineButton } from './inline-button';
import { OptionDialog } from './option-dialog';

interface PeriodPickerProps {
  periods: Period[];
  value: Period;
  onChange(period: Period): void;
}

export function PeriodPicker({ periods, value, onChange }: PeriodPickerProps) {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <InlineButton
        label={formatPeriod(value, t)}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title={t('diary.history.period')}
          options={periods.map((period) => ({ value: period, label: formatPeriod(period, t) }))}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
