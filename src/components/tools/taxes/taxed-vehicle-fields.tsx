import type { Control } from 'react-hook-form';

import { FormChoiceField } from '@/components/forms/form-choice-field';
import { FormDateField } from '@/components/forms/form-date-field';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { usesCo2Tariff, usesEmissionClassTariff } from '@/lib/tools/taxes/vehicle-tax';
import type { VehicleTaxValues } from '@/lib/tools/taxes/vehicle-tax-form';
import { EMISSION_CLASSES, MOTORHOME_CLASSES } from '@/lib/tools/taxes/vehicle-tax-rates';

import { NumberField } from '../number-field';

interface TaxedVehicleFieldsProps<Output> {
  control: Control<VehicleTaxValues, unknown, Output>;
  vehicle: VehicleTaxValues['vehicle'];
}

/** The fields of the registration document on which the tax of this kind of vehicle depends. */
export function TaxedVehicleFields<Output>({ control, vehicle }: TaxedVehicleFieldsProps<Output>) {
  const { t } = useLocale();
  const { kind, firstRegistration } = vehicle;
  if (kind === 'historicCar' || kind === 'historicMotorcycle') return null;

  const isCombustionCar = kind === 'petrol' || kind === 'diesel';
  const isTaxedByWeight = ['electric', 'motorhome', 'van', 'trailer'].includes(kind);

  function getFieldProps(name: Exclude<keyof typeof vehicle, 'kind'>, documentField: string) {
    return {
      control,
      name: `vehicle.${name}` as const,
      // Not a hint, which the error of an empty field would replace.
      label: `${t(`tools.vehicleTax.fields.${name}`)} (${documentField})`,
    };
  }

  return (
    <>
      {(isCombustionCar || kind === 'electric') && (
        <FormDateField {...getFieldProps('firstRegistration', 'B')} />
      )}
      {(isCombustionCar || kind === 'motorcycle') && (
        <NumberField {...getFieldProps('displacementCcm', 'P.1')} unit="cm³" />
      )}
      {isCombustionCar && usesCo2Tariff(firstRegistration) && (
        <NumberField {...getFieldProps('co2GramsPerKm', 'V.7')} unit="g/km" />
      )}
      {isCombustionCar && usesEmissionClassTariff(firstRegistration) && (
        <FormChoiceField
          {...getFieldProps('emissionClass', '14')}
          variant="select"
          options={EMISSION_CLASSES.map((value) => ({
            value,
            label: t(`tools.vehicleTax.emissionClasses.${value}`),
          }))}
        />
      )}
      {kind === 'motorcycle' && <NumberField {...getFieldProps('powerKw', 'P.2')} unit="kW" />}
      {isTaxedByWeight && <NumberField {...getFieldProps('weightKg', 'F.2')} unit="kg" />}
      {kind === 'motorhome' && (
        <FormChoiceField
          {...getFieldProps('motorhomeClass', '14')}
          variant="select"
          options={MOTORHOME_CLASSES.map((value) => ({
            value,
            label: t(`tools.vehicleTax.emissionClasses.${value}`),
          }))}
        />
      )}
      {kind === 'trailer' && (
        <NumberField {...getFieldProps('noseWeightKg', '13')} unit="kg" optional />
      )}
      <Text variant="caption" tone="muted">
        {t('tools.vehicleTax.fieldHint')}
      </Text>
    </>
  );
}
