import type { Trip } from '@/lib/database/schema/fleet';
import type { Locale } from '@/lib/i18n/locale';
import type { RecordDescription } from '@/lib/sync/record-description';

export type TripDetails = Pick<
  Trip,
  'date' | 'purpose' | 'startKm' | 'endKm' | 'destination' | 'reason' | 'partner' | 'note'
>;

export function getDistanceKm({ startKm, endKm }: Pick<Trip, 'startKm' | 'endKm'>): number {
  return endKm - startKm;
}

export function getTripTitle(trip: TripDetails, { t }: Locale): string {
  return trip.destination ?? t(`trips.purposes.${trip.purpose}`);
}

export function describeTrip(trip: TripDetails, locale: Locale): RecordDescription {
  const { t, formatDate, formatMileage } = locale;
  return {
    title: `${getTripTitle(trip, locale)} · ${formatMileage(getDistanceKm(trip))}`,
    fields: [
      { label: t('trips.fields.date'), value: formatDate(trip.date) },
      { label: t('trips.fields.purpose'), value: t(`trips.purposes.${trip.purpose}`) },
      { label: t('trips.fields.startKm'), value: formatMileage(trip.startKm) },
      { label: t('trips.fields.endKm'), value: formatMileage(trip.endKm) },
      { label: t('trips.fields.destination'), value: trip.destination },
      { label: t('trips.fields.reason'), value: trip.reason },
      { label: t('trips.fields.partner'), value: trip.partner },
      { label: t('trips.fields.note'), value: trip.note },
    ],
  };
}
