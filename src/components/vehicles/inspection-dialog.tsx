import { parseISO } from 'date-fns/parseISO';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';

import { InspectionSticker } from '@/components/artwork/inspection-sticker';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { TileGrid } from '@/components/ui/tile-grid';
import { MONTH_NUMBERS, type CalendarDate } from '@/lib/dates/calendar-date';
import { useToday } from '@/lib/dates/use-today';
import { useLocale } from '@/lib/i18n/use-locale';
import { getInspectionDueDate } from '@/lib/vehicles/inspection';

import { PictureOption } from './picture-option';

// A new car's first inspection is due after three years.
const MAX_YEARS_AHEAD = 3;
const MAX_YEARS_BACK = 50;

interface InspectionDialogProps {
  dueDate: CalendarDate | null;
  onChange(dueDate: CalendarDate | null): void;
  onClose(): void;
}

/** Selects the month of the next inspection. Each month shows its sticker, for comparison. */
export function InspectionDialog({ dueDate, onChange, onClose }: InspectionDialogProps) {
  const { t, formatDate } = useLocale();
  const currentYear = parseISO(useToday()).getFullYear();
  const [year, setYear] = useState(dueDate ? parseISO(dueDate).getFullYear() : currentYear);

  function selectDueDate(selectedDate: CalendarDate | null) {
    onChange(selectedDate);
    onClose();
  }

  return (
    <Dialog title={t('vehicles.fields.inspectionDue')} onClose={onClose}>
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={t('vehicleForm.previousYear')}
          disabled={year <= currentYear - MAX_YEARS_BACK}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="figure" aria-live="polite">
          {year}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('vehicleForm.nextYear')}
          disabled={year >= currentYear + MAX_YEARS_AHEAD}
          onPress={() => setYear(year + 1)}
        />
      </Row>
      <TileGrid phoneColumnCount={4} tabletColumnCount={6}>
        {MONTH_NUMBERS.map((month) => getInspectionDueDate(year, month)).map((monthEnd) => (
          <PictureOption
            key={monthEnd}
            label={formatDate(monthEnd, 'shortMonth')}
            isSelected={monthEnd === dueDate}
            onPress={() => selectDueDate(monthEnd)}
          >
            <InspectionSticker dueDate={monthEnd} size={44} />
          </PictureOption>
        ))}
      </TileGrid>
      {dueDate !== null && (
        <Button
          label={t('vehicleForm.removeDate')}
          variant="plain"
          compact
          onPress={() => selectDueDate(null)}
        />
      )}
    </Dialog>
  );
}
