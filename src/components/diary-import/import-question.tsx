import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Car from 'lucide-react-native/icons/car';
import Euro from 'lucide-react-native/icons/euro';

import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { listChoices } from '@/lib/diary-import/setting-choices';
import type { ImportOptions, Question } from '@/lib/diary-import/settings';
import { useLocale } from '@/lib/i18n/use-locale';

const ICONS = { vehicleName: Car, dateOrder: CalendarDays, decimalSeparator: Euro };

interface ImportQuestionProps {
  question: Question;
  vehicleNames: string[];
  onChange(changes: ImportOptions): void;
}

export function ImportQuestion({
  question: { name, example = '' },
  vehicleNames,
  onChange,
}: ImportQuestionProps) {
  const locale = useLocale();
  const { t } = locale;
  return (
    <EmptyState
      icon={ICONS[name]}
      status="info"
      title={t(`diaryImport.questions.${name}.title`, { example })}
      description={t(`diaryImport.questions.${name}.description`)}
    >
      <List bordered>
        {listChoices(name, { vehicleNames, example }, locale).map(
          ({ value, label, description }) => (
            <ListRow
              key={value}
              title={label}
              subtitle={description}
              onPress={() => onChange({ [name]: value })}
            />
          ),
        )}
      </List>
    </EmptyState>
  );
}
