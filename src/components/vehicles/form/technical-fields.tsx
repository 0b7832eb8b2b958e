import { FormChoiceField } from '@/components/forms/form-choice-field';
import { FormTextField } from '@/components/forms/form-text-field';
import { TypeCodeFields } from '@/components/type-codes/type-code-fields';
import { Section } from '@/components/ui/section';
import type { FuelType } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import type { VehicleFormApi } from '@/lib/vehicles/vehicle-schema';

const FUEL_TYPES: FuelType[] = [
  'petrol',
  'diesel',
  'electric',
  'hybrid',
  'plug_in_hybrid',
  'lpg',
  'cng',
  'hydrogen',
];

interface TechnicalFieldsProps {
  form: VehicleFormApi;
  hasTypeCode: boolean;
}

export function TechnicalFields({ form, hasTypeCode }: TechnicalFieldsProps) {
  const { t } = useLocale();
  const fuelOptions = [
    ...FUEL_TYPES.map((value) => ({ value, label: t(`vehicles.fuelTypes.${value}`) })),
    { value: null, label: t('vehicleForm.notSpecified') },
  ];
  return (
    <Section title={t('vehicleForm.technicalData')} gap="lg">
      <FormTextField
        control={form.control}
        name="engine"
        label={t('vehicles.fields.engine')}
        placeholder={t('vehicleNames.example', { value: '1.4 TSI' })}
        autoCorrect={false}
        optional
      />
      <FormChoiceField
        control={form.control}
        name="fuelType"
        label={t('vehicles.fields.fuelType')}
        options={fuelOptions}
        variant="select"
        optional
      />
      <FormTextField
        control={form.control}
        name="powerKw"
        label={t('vehicles.fields.powerKw')}
        hint={t('vehicleForm.powerHint')}
        unit="kW"
        inputMode="numeric"
        optional
      />
      <FormTextField
        control={form.control}
        name="vin"
        label={t('vehicles.fields.vin')}
        hint={t('vehicleForm.vinHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        optional
      />
      {hasTypeCode && <TypeCodeFields form={form} />}
    </Section>
  );
}
