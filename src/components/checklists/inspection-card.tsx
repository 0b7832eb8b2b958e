import { ArtworkCard } from '@/components/artwork/artwork-card';
import { InspectionSticker } from '@/components/artwork/inspection-sticker';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { getToday } from '@/lib/dates/calendar-date';
import { useLocale } from '@/lib/i18n/use-locale';
import { DEFAULT_APPEARANCE, getVehicleArtwork } from '@/lib/vehicles/appearance';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';
import { sizes } from '@/theme/sizes';

/** Shows the due month and its sticker if vehicle has one. */
export function InspectionCard({ vehicle }: { vehicle: Vehicle | undefined }) {
  const { t, formatDate } = useLocale();
  const dueDate = vehicle?.inspectionDue;

  function getStatus() {
    if (!dueDate) return 'unknown';
    return dueDate < getToday() ? 'overdue' : 'due';
  }

  const status = getStatus();
  const month = dueDate ? formatDate(dueDate, 'monthYear') : '';
  return (
    <ArtworkCard artwork={getVehicleArtwork(vehicle ?? DEFAULT_APPEARANCE)}>
      <Row gap="md" align="flex-start">
        <Column gap="xs" grow>
          <Text variant="heading" tone="onArtwork">
            {t(`tools.checklists.inspection.${status}.title`, { month })}
          </Text>
          <Text variant="small" tone="onArtwork">
            {t(`tools.checklists.inspection.${status}.description`)}
          </Text>
        </Column>
        {!!dueDate && <InspectionSticker dueDate={dueDate} size={sizes.control} />}
      </Row>
    </ArtworkCard>
  );
}
