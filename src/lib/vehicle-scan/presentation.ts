import type { ScanField, ScannedVehicle, ScanResult } from '@/lib/api/generated';
import type { ShareableDocument } from '@/lib/documents/document';
import type { Locale } from '@/lib/i18n/locale';
import { getVehicleArtwork } from '@/lib/vehicles/appearance';
import { buildDrawingSvg } from '@/lib/vehicles/drawings';
import { getModelName } from '@/lib/vehicles/names';
import { formatPower } from '@/lib/vehicles/profile-facts';

const TITLE_FIELDS: ScanField[] = ['make', 'model'];
const DOCUMENT_FIELDS: ScanField[] = ['plate', 'inspectionDue', 'hsn', 'tsn', 'vin'];

type ScanValues = Pick<ScanResult, 'vehicle' | 'doubtfulFields'>;

export interface ScanFact {
  field: ScanField;
  label: string;
  value: string;
  isDoubtful: boolean;
}

export function formatScannedName({ make, model }: ScannedVehicle): string {
  return getModelName({ make: make ?? '', model: model ?? '', engine: null });
}

function getFieldLabel(field: ScanField, { t }: Locale): string {
  if (field === 'hsn' || field === 'tsn') return field.toUpperCase();
  if (field === 'make' || field === 'model' || field === 'year') return t(`vehicleNames.${field}`);
  return t(`vehicles.fields.${field}`);
}

function listScanFacts({ vehicle, doubtfulFields }: ScanValues, locale: Locale): ScanFact[] {
  const { t, formatDate } = locale;
  const { year, fuelType, powerKw, bodyType, paintColor, inspectionDue } = vehicle;
  const values: [ScanField, string | null][] = [
    ['make', vehicle.make],
    ['model', vehicle.model],
    ['year', year ? String(year) : null],
    ['engine', vehicle.engine],
    ['fuelType', fuelType && t(`vehicles.fuelTypes.${fuelType}`)],
    ['powerKw', powerKw ? formatPower(powerKw) : null],
    ['bodyType', bodyType && t(`vehicles.bodyTypes.${bodyType}`)],
    ['paintColor', paintColor && t(`vehicles.paintColors.${paintColor}`)],
    ['plate', vehicle.plate],
    ['inspectionDue', inspectionDue && formatDate(inspectionDue, 'monthYear')],
    ['hsn', vehicle.hsn],
    ['tsn', vehicle.tsn],
    ['vin', vehicle.vin],
  ];
  return values.flatMap(([field, value]) => {
    const isDoubtful = doubtfulFields.includes(field);
    return value ? [{ field, label: getFieldLabel(field, locale), value, isDoubtful }] : [];
  });
}

/** Make and model form the title, so they are listed only to mark them as doubtful. */
export function groupScanFacts(result: ScanValues, locale: Locale) {
  const facts = listScanFacts(result, locale).filter(
    ({ field, isDoubtful }) => isDoubtful || !TITLE_FIELDS.includes(field),
  );
  return {
    vehicleFacts: facts.filter(({ field }) => !DOCUMENT_FIELDS.includes(field)),
    documentFacts: facts.filter(({ field }) => DOCUMENT_FIELDS.includes(field)),
  };
}

export function buildScanDocument(result: ScanResult, locale: Locale): ShareableDocument {
  const { t } = locale;
  const facts = listScanFacts(result, locale).map(({ label, value, isDoubtful }) => ({
    label,
    value: isDoubtful ? `${value} (${t('vehicleForm.doubtful')})` : value,
  }));
  const { drawingName, paint } = getVehicleArtwork(result.vehicle);
  return {
    title: t('research.kinds.scan'),
    subtitle: formatScannedName(result.vehicle),
    headerSvg: buildDrawingSvg(drawingName, paint, ''),
    blocks: [
      { type: 'facts', items: facts },
      { type: 'notice', text: t('vehicleScan.disclaimer') },
    ],
  };
}
