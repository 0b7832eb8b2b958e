import type { OptionalLabelledValue } from '@/lib/documents/document';
import type { Locale } from '@/lib/i18n/locale';

import { type CustomFieldValues, formatCustomFieldValue } from './custom-fields';
import type { Vehicle } from './use-vehicles';

const PS_PER_KW = 1.35962;

export function formatPower(powerKw: number): string {
  return `${powerKw}\u00a0kW\u00a0(${Math.round(powerKw * PS_PER_KW)}\u00a0PS)`;
}

/** "2017 · Petrol · 92 kW (125 PS)" */
export function formatVehicleSummary({ year, fuelType, powerKw }: Vehicle, { t }: Locale): string {
  return [year, fuelType && t(`vehicles.fuelTypes.${fuelType}`), powerKw && formatPower(powerKw)]
    .filter(Boolean)
    .join(' · ');
}

/** The facts that are not part of the model name, the summary or the vehicle's picture. */
export function buildDetailFacts(
  vehicle: Vehicle,
  { t, formatDate }: Locale,
): OptionalLabelledValue[] {
  const { hsn, tsn, vin, insuranceDue, bodyType, paintColor } = vehicle;
  return [
    { label: t('typeCodes.pair'), value: (hsn ?? tsn) && `${hsn ?? '–'} / ${tsn ?? '–'}` },
    { label: t('vehicles.fields.vin'), value: vin },
    {
      label: t('vehicles.fields.insuranceDue'),
      value: insuranceDue && formatDate(insuranceDue, 'longDate'),
    },
    {
      label: t('vehicles.fields.bodyType'),
      value: bodyType && t(`vehicles.bodyTypes.${bodyType}`),
    },
    {
      label: t('vehicles.fields.paintColor'),
      value: paintColor && t(`vehicles.paintColors.${paintColor}`),
    },
  ];
}

/** The whole profile below the model name, for a document. An empty field has a null value. */
export function buildProfileFacts(
  vehicle: Vehicle,
  customFields: CustomFieldValues[],
  locale: Locale,
): OptionalLabelledValue[] {
  const { t, formatDate, formatMileage } = locale;
  const { highestMileageKm, fuelType, powerKw, inspectionDue } = vehicle;
  return [
    { label: t('vehicleNames.year'), value: String(vehicle.year) },
    { label: t('vehicles.fields.plate'), value: vehicle.plate },
    {
      label: t('vehicles.fields.mileageKm'),
      value: highestMileageKm === null ? null : formatMileage(highestMileageKm),
    },
    {
      label: t('vehicles.fields.fuelType'),
      value: fuelType && t(`vehicles.fuelTypes.${fuelType}`),
    },
    { label: t('vehicles.fields.powerKw'), value: powerKw ? formatPower(powerKw) : null },
    {
      label: t('vehicles.fields.inspectionDue'),
      value: inspectionDue && formatDate(inspectionDue, 'monthYear'),
    },
    ...buildDetailFacts(vehicle, locale),
    ...customFields.map((field) => ({
      label: field.label,
      value: formatCustomFieldValue(field, locale),
    })),
  ];
}
