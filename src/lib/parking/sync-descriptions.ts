import type { ParkingSpot } from '@/lib/database/schema/parking';
import type { Locale } from '@/lib/i18n/locale';
import type { RecordDescription } from '@/lib/sync/record-description';

export function describeSpot(spot: ParkingSpot, { t, formatDate }: Locale): RecordDescription {
  return {
    title: formatDate(spot.savedAt, 'dateTime'),
    fields: [{ label: t('parking.note.label'), value: spot.note }],
  };
}
