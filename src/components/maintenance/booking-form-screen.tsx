import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { FormDateField } from '@/components/forms/form-date-field';
import { FormTextField } from '@/components/forms/form-text-field';
import { RecordFormScreen } from '@/components/forms/record-form-screen';
import { Text } from '@/components/ui/text';
import { useLocalWrite } from '@/lib/database/use-local-write';
import { useSchemaForm } from '@/lib/forms/use-schema-form';
import { useLocale } from '@/lib/i18n/use-locale';
import { useMaintenancePlan } from '@/lib/maintenance/use-maintenance';
import { bookVisit, cancelVisit } from '@/lib/maintenance/visit-actions';
import { createBookingSchema } from '@/lib/maintenance/visit-forms';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { ItemChecklist } from './item-checklist';

interface BookingFormScreenProps {
  vehicle: Vehicle;
  /** The booking to change; without it, the proposed visit is booked. */
  visitId?: string;
}

export function BookingFormScreen({ vehicle, visitId }: BookingFormScreenProps) {
  const locale = useLocale();
  const { t } = locale;
  const write = useLocalWrite();
  const [initialPlan] = useState(useMaintenancePlan(vehicle));
  const { bookedVisits, proposedItems, laterItems } = initialPlan;
  const booked = bookedVisits.find(({ visit }) => visit.id === visitId);
  const selectableItems = [...(booked?.items ?? []), ...proposedItems, ...laterItems];
  const { control, handleSubmit } = useSchemaForm(createBookingSchema(locale, selectableItems), {
    plannedDate: booked?.visit.plannedDate ?? null,
    workshopName: booked?.visit.workshopName ?? '',
    items: (booked?.items ?? proposedItems).map((item) => item.id),
  });
  const { isDirty } = useFormState({ control });
  const saveBooking = handleSubmit((values) =>
    write.mutate((database) => bookVisit(database, { ...values, vehicleId: vehicle.id }, booked)),
  );

  return (
    <RecordFormScreen
      title={t('maintenance.booking.title')}
      isDirty={isDirty}
      write={write}
      onSave={saveBooking}
      deletion={
        booked && {
          label: t('maintenance.booking.delete.action'),
          question: t('maintenance.booking.delete.title'),
          description: t('maintenance.booking.delete.description'),
          deleteRecord: (database) => cancelVisit(database, booked),
        }
      }
    >
      <Text tone="muted">{t('maintenance.booking.description')}</Text>
      <FormDateField control={control} name="plannedDate" label={t('maintenance.booking.date')} />
      <FormTextField
        control={control}
        name="workshopName"
        label={t('maintenance.booking.workshop')}
        autoCapitalize="words"
        optional
      />
      <ItemChecklist
        control={control}
        name="items"
        label={t('maintenance.booking.items')}
        items={selectableItems}
      />
    </RecordFormScreen>
  );
}
