import type { OptionalLabelledValue } from '@/lib/documents/document';
import type { Locale } from '@/lib/i18n/locale';

/** A record in the user's words. The fields cover every value that the user can edit. */
export interface RecordDescription {
  title: string;
  fields: OptionalLabelledValue[];
}

export interface FieldDifference {
  label: string;
  /** One for each description; null for an empty field. */
  values: (string | null)[];
}

export function formatFlag(isSet: boolean, { t }: Locale): string {
  return t(isSet ? 'sync.fields.yes' : 'sync.fields.no');
}

export function findDifferences(descriptions: RecordDescription[]): FieldDifference[] {
  const labels = new Set(descriptions.flatMap(({ fields }) => fields.map(({ label }) => label)));
  return [...labels]
    .map((label) => ({
      label,
      values: descriptions.map(
        ({ fields }) => fields.find((field) => field.label === label)?.value || null,
      ),
    }))
    .filter(({ values }) => new Set(values).size > 1);
}
