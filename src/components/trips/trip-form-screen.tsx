import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { FleetVehicleRow } from '@/components/fleet/fleet-vehicle-row';
import { FormChoiceField } from '@/components/forms/form-choice-field';
import { FormDateField } from '@/components/forms/form-date-field';
import { FormTextField } from '@/components/forms/form-text-field';
import { RecordFormScreen } from '@/components/forms/record-form-screen';
import { useAccount } from '@/lib/auth/use-account';
import { useLocalWrite } from '@/lib/database/use-local-write';
import { showToast } from '@/lib/feedback/toast-store';
import { MAX_SHORT_TEXT_LENGTH } from '@/lib/forms/field-schemas';
import { useSchemaForm } from '@/lib/forms/use-schema-form';
import { useLocale } from '@/lib/i18n/use-locale';
import { TRIP_PURPOSES } from '@/lib/trips/totals';
import { logTrip, reviseTrip } from '@/lib/trips/trip-actions';
import { buildTripInput, createTripSchema } from '@/lib/trips/trip-form';
import { useTripLog } from '@/lib/trips/use-trips';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { BusinessFields } from './business-fields';
import { OdometerFields } from './odometer-fields';

interface TripFormScreenProps {
  vehicle: Vehicle;
  /** The trip to correct. */
  tripId: string | undefined;
}

export function TripFormScreen({ vehicle, tripId }: TripFormScreenProps) {
  const locale = useLocale();
  const { t } = locale;
  const accountId = useAccount().id;
  const write = useLocalWrite();
  const storedEntry = useTripLog(vehicle).find(({ id }) => id === tripId);
  // Unassigning the vehicle removes its trips, and must not turn a correction into a new trip.
  const [initialEntry] = useState(storedEntry);
  const entry = storedEntry ?? initialEntry;
  // Saving raises the vehicle's mileage while the form is still on screen.
  const [lastMileageKm] = useState(vehicle.highestMileageKm);
  const form = useSchemaForm(
    createTripSchema(locale),
    buildTripInput(entry?.trip ?? { startKm: lastMileageKm ?? undefined }, locale),
  );
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const purpose = useWatch({ control, name: 'purpose' });

  const saveTrip = form.handleSubmit((values) =>
    write.mutate(
      (database) => {
        if (!entry) logTrip(database, vehicle.id, accountId, values);
        else if (isDirty || entry.trip.isCancellation)
          reviseTrip(database, entry, { ...values, isCancellation: false });
      },
      { onSuccess: () => showToast(t('trips.saved')) },
    ),
  );

  return (
    <RecordFormScreen
      title={t(entry ? 'trips.correct' : 'trips.log')}
      isDirty={isDirty}
      write={write}
      onSave={saveTrip}
    >
      <FleetVehicleRow vehicle={vehicle} />
      <OdometerFields control={control} lastMileageKm={entry ? null : lastMileageKm} />
      <FormChoiceField
        control={control}
        name="purpose"
        label={t('trips.fields.purpose')}
        hint={purpose === 'private' ? t('trips.form.privateHint') : undefined}
        variant="segments"
        options={TRIP_PURPOSES.map((value) => ({ value, label: t(`trips.purposes.${value}`) }))}
      />
      {purpose === 'business' && <BusinessFields form={form} vehicle={vehicle} />}
      {purpose !== 'private' && (
        <FormTextField
          control={control}
          name="note"
          label={t('trips.fields.note')}
          placeholder={t('trips.form.detourPlaceholder')}
          maxLength={MAX_SHORT_TEXT_LENGTH}
          optional
        />
      )}
      <FormDateField control={control} name="date" label={t('trips.fields.date')} />
      {entry && (
        <FormTextField
          control={control}
          name="revisionReason"
          label={t('trips.fields.revisionReason')}
          hint={t('trips.form.correctionHint')}
          optional
        />
      )}
    </RecordFormScreen>
  );
}
