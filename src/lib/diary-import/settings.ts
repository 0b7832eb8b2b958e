import type {
  ImportAssumption,
  ImportForm,
  ImportPreview,
  RowErrorCode,
} from '@/lib/api/generated';

export type ImportOptions = Omit<ImportForm, 'file'>;
export type SettingName = keyof ImportOptions;

/** A setting without a default, which blocks the import until the user has chosen. */
export interface Question {
  name: 'vehicleName' | 'dateOrder' | 'decimalSeparator';
  /** The first ambiguous value in the file. */
  example?: string;
}

const SETTING_NAMES_BY_ASSUMPTION: Partial<Record<ImportAssumption, SettingName>> = {
  category: 'category',
  distance_unit: 'distanceUnit',
  quantity_unit: 'quantityUnit',
  gallon_size: 'gallonSize',
};

export function findOpenQuestion(preview: ImportPreview, options: ImportOptions): Question | null {
  const findValue = (code: RowErrorCode) =>
    preview.errors.find((error) => error.code === code)?.value;

  if (preview.vehicleNames.length > 1 && options.vehicleName === undefined) {
    return { name: 'vehicleName' };
  }
  const ambiguousDate = findValue('ambiguous_date');
  if (ambiguousDate) return { name: 'dateOrder', example: ambiguousDate };
  const ambiguousNumber = findValue('ambiguous_number');
  return ambiguousNumber ? { name: 'decimalSeparator', example: ambiguousNumber } : null;
}

/** Returns the settings that the user has chosen or that the file leaves open. */
export function listSettingNames(preview: ImportPreview, options: ImportOptions): SettingName[] {
  const assumedNames = preview.assumptions.flatMap(
    (name) => SETTING_NAMES_BY_ASSUMPTION[name] ?? [],
  );
  return [...new Set([...assumedNames, ...(Object.keys(options) as SettingName[])])];
}
