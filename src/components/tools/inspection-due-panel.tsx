import { InspectionSticker } from '@/components/artwork/inspection-sticker';
import { Column } from '@/components/ui/column';
import { Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { type CalendarDate, getToday } from '@/lib/dates/calendar-date';
import { useLocale } from '@/lib/i18n/use-locale';
import { sizes } from '@/theme/sizes';

export function InspectionDuePanel({ dueDate }: { dueDate: CalendarDate }) {
  const { t, formatDate } = useLocale();
  const isOverdue = dueDate < getToday();
  return (
    <Panel>
      <Row gap="md">
        <InspectionSticker dueDate={dueDate} size={sizes.control} />
        <Column grow>
          <Text variant="bodyStrong">
            {t('tools.checklists.inspectionDue', { month: formatDate(dueDate, 'monthYear') })}
          </Text>
          <Text variant="small" tone={isOverdue ? 'danger' : 'muted'}>
            {t(`tools.checklists.${isOverdue ? 'stickerExpired' : 'stickerValid'}`)}
          </Text>
        </Column>
      </Row>
    </Panel>
  );
}
