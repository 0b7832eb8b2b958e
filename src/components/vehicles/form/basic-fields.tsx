import { FormMileageField } from '@/components/forms/form-mileage-field';
import { FormTextField } from '@/components/forms/form-text-field';
import { Section } from '@/components/ui/section';
import { MakeModelYearFields } from '@/components/vehicle-names/make-model-year-fields';
import { useLocale } from '@/lib/i18n/use-locale';
import type { VehicleFormApi } from '@/lib/vehicles/vehicle-schema';

interface BasicFieldsProps {
  form: VehicleFormApi;
  lastMileageKm: number | null;
}

export function BasicFields({ form, lastMileageKm }: BasicFieldsProps) {
  const { t } = useLocale();
  return (
    <Section title={t('garage.vehicle')} gap="lg">
      <MakeModelYearFields form={form} />
      <FormTextField
        control={form.control}
        name="nickname"
        label={t('vehicles.fields.nickname')}
        placeholder={t('vehicleForm.nicknamePlaceholder')}
        optional
      />
      <FormTextField
        control={form.control}
        name="plate"
        label={t('vehicles.fields.plate')}
        placeholder={t('vehicleNames.example', { value: 'M RS 417' })}
        autoCapitalize="characters"
        autoCorrect={false}
        optional
      />
      <FormMileageField
        control={form.control}
        name="mileageKm"
        label={t('vehicles.fields.mileageKm')}
        lastMileageKm={lastMileageKm}
        optional
      />
    </Section>
  );
}
