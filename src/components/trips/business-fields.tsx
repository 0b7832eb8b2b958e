import { useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/forms/form-text-field';
import { ChipGroup } from '@/components/ui/chip-group';
import { Field } from '@/components/ui/field';
import { useAccount } from '@/lib/auth/use-account';
import type { Trip } from '@/lib/database/schema/fleet';
import { MAX_SHORT_TEXT_LENGTH } from '@/lib/forms/field-schemas';
import { useLocale } from '@/lib/i18n/use-locale';
import type { TripForm } from '@/lib/trips/trip-form';
import type { LogEntry } from '@/lib/trips/trip-log';
import { useTripLog } from '@/lib/trips/use-trips';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

const MAX_SUGGESTION_COUNT = 3;

function findRecentDestinations(entries: LogEntry[], driverId: string): Trip[] {
  const tripsByDestination = new Map<string, Trip>();
  for (const { trip } of [...entries].reverse()) {
    if (trip.isCancellation || trip.driverId !== driverId) continue;
    if (trip.destination && !tripsByDestination.has(trip.destination)) {
      tripsByDestination.set(trip.destination, trip);
    }
  }
  return [...tripsByDestination.values()].slice(0, MAX_SUGGESTION_COUNT);
}

export function BusinessFields({ form, vehicle }: { form: TripForm; vehicle: Vehicle }) {
  const { t } = useLocale();
  const { control } = form;
  const recentTrips = findRecentDestinations(useTripLog(vehicle), useAccount().id);
  const destination = useWatch({ control, name: 'destination' });

  function repeatTrip(selectedDestination: string | null) {
    const trip = recentTrips.find((recentTrip) => recentTrip.destination === selectedDestination);
    for (const name of ['destination', 'reason', 'partner'] as const) {
      form.setValue(name, trip?.[name] ?? '', { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <>
      {recentTrips.length > 0 && (
        <Field label={t('trips.form.recent')}>
          <ChipGroup
            label={t('trips.form.recent')}
            options={recentTrips.map((trip) => ({
              value: trip.destination,
              label: trip.partner ?? trip.destination ?? '',
            }))}
            value={destination}
            onChange={repeatTrip}
          />
        </Field>
      )}
      <FormTextField
        control={control}
        name="destination"
        label={t('trips.fields.destination')}
        placeholder={t('trips.form.destinationPlaceholder')}
        maxLength={MAX_SHORT_TEXT_LENGTH}
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('trips.fields.reason')}
        maxLength={MAX_SHORT_TEXT_LENGTH}
      />
      <FormTextField
        control={control}
        name="partner"
        label={t('trips.fields.partner')}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        optional
      />
    </>
  );
}
