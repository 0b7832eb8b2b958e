import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { InspectionSticker } from '@/components/artwork/inspection-sticker';
import { Badge } from '@/components/ui/badge';
import { Column } from '@/components/ui/column';
import { IconPlate } from '@/components/ui/icon-plate';
import { Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useToday } from '@/lib/dates/use-today';
import { useLocale } from '@/lib/i18n/use-locale';
import { useRecordUpdate } from '@/lib/sync/use-record-mutations';
import { getInspectionUrgency, URGENCY_STATUSES } from '@/lib/vehicles/due-dates';
import { canEditVehicle } from '@/lib/vehicles/permissions';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';
import { spacing } from '@/theme/spacing';

import { InspectionDialog } from '../inspection-dialog';

export function InspectionPanel({ vehicle }: { vehicle: Vehicle }) {
  const { t, formatDate } = useLocale();
  const today = useToday();
  const { mutate: updateVehicle } = useRecordUpdate('vehicle', vehicle);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const dueDate = vehicle.inspectionDue;
  const urgency = dueDate ? getInspectionUrgency(dueDate, today) : 'later';
  const isEditable = canEditVehicle(vehicle);
  if (!dueDate && !isEditable) return null;

  return (
    <>
      <Panel onPress={isEditable ? () => setIsDialogOpen(true) : undefined} style={styles.panel}>
        <Row gap="md">
          {dueDate ? (
            <InspectionSticker dueDate={dueDate} size={44} />
          ) : (
            <IconPlate icon={CalendarPlus} />
          )}
          <Row gap="xs" justify="space-between" wrap style={styles.text}>
            <Column style={styles.title}>
              <Text variant="bodyStrong">{t('profile.inspection.title')}</Text>
              <Text variant="small" tone="muted">
                {dueDate ? formatDate(dueDate, 'monthYear') : t('profile.inspection.missing')}
              </Text>
            </Column>
            {urgency !== 'later' && (
              <Badge
                label={t(`profile.inspection.${urgency}`)}
                status={URGENCY_STATUSES[urgency]}
              />
            )}
          </Row>
        </Row>
      </Panel>
      {isDialogOpen && (
        <InspectionDialog
          dueDate={dueDate}
          onChange={(inspectionDue) => updateVehicle({ inspectionDue })}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.md },
  text: { flex: 1 },
  title: { flexShrink: 1 },
});
