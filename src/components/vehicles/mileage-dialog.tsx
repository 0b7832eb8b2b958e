import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '@/components/forms/form-text-field';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/notice';
import { createMileageSchema } from '@/lib/forms/field-schemas';
import { useSchemaForm } from '@/lib/forms/use-schema-form';
import { useLocale } from '@/lib/i18n/use-locale';
import { useRecordUpdate } from '@/lib/sync/use-record-mutations';
import { classifyMileageUpdate, getMinMileageKm } from '@/lib/vehicles/mileage-update';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

/** An implausible reading is saved on the second press, after a warning. */
export function MileageDialog({ vehicle, onClose }: { vehicle: Vehicle; onClose(): void }) {
  const locale = useLocale();
  const { t, formatMileage } = locale;
  const currentKm = vehicle.highestMileageKm;
  const mileage = formatMileage(currentKm ?? 0);
  const mileageSchema = createMileageSchema(locale).pipe(
    z.number().min(getMinMileageKm(vehicle), t('profile.mileage.belowEntry', { mileage })),
  );
  const form = useSchemaForm(z.object({ mileageKm: mileageSchema }), { mileageKm: '' });
  const inputText = useWatch({ control: form.control, name: 'mileageKm' });
  const [warning, setWarning] = useState<{ inputText: string; message: string } | null>(null);
  const isWarningShown = warning?.inputText === inputText;
  const { mutate: updateVehicle } = useRecordUpdate('vehicle', vehicle);

  const submitForm = form.handleSubmit(({ mileageKm }) => {
    const updateKind = classifyMileageUpdate(currentKm, mileageKm);
    if (updateKind !== 'plausible' && !isWarningShown) {
      setWarning({ inputText, message: t(`profile.mileage.${updateKind}`, { mileage }) });
      return;
    }
    updateVehicle({ mileageKm });
    onClose();
  });

  return (
    <Dialog title={t('profile.mileage.update')} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="mileageKm"
        label={t('vehicles.fields.mileageKm')}
        hint={currentKm === null ? undefined : t('profile.mileage.current', { mileage })}
        unit="km"
        inputMode="numeric"
        autoFocus
        onSubmitEditing={submitForm}
      />
      {isWarningShown && <Notice status="warning" message={warning.message} />}
      <Button
        label={t(isWarningShown ? 'profile.mileage.saveAnyway' : 'common.save')}
        onPress={submitForm}
      />
    </Dialog>
  );
}
