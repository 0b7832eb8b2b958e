import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { OptionList } from '@/components/ui/option-list';
import { formatPeriod, type Period } from '@/lib/diary/period';
import { useLocale } from '@/lib/i18n/use-locale';

import { InlineButton } from './inline-button';

interface PeriodPickerProps {
  periods: Period[];
  value: Period;
  onChange(period: Period): void;
}

export function PeriodPicker({ periods, value, onChange }: PeriodPickerProps) {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);

  function selectPeriod(period: Period) {
    setIsOpen(false);
    onChange(period);
  }

  return (
    <>
      <InlineButton
        label={formatPeriod(value, t)}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={t('diary.history.period')} onClose={() => setIsOpen(false)}>
          <OptionList
            options={periods.map((period) => ({ value: period, label: formatPeriod(period, t) }))}
            value={value}
            onChange={selectPeriod}
          />
        </Dialog>
      )}
    </>
  );
}
