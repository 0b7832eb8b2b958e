import type { Locale } from '@/lib/i18n/locale';
import type { RecordDescription } from '@/lib/sync/record-description';
import type { RecordRow } from '@/lib/sync/record-types';

import { type CustomField, formatCustomFieldValue } from './custom-fields';
import { getVehicleName } from './names';
import { buildProfileFacts } from './profile-facts';

export function describeVehicle(row: RecordRow<'vehicle'>, locale: Locale): RecordDescription {
  const { t } = locale;
  const vehicle = { ...row, highestMileageKm: row.mileageKm, role: 'owner' } as const;
  return {
    title: getVehicleName(row),
    fields: [
      { label: t('vehicles.fields.nickname'), value: row.nickname },
      { label: t('vehicleNames.make'), value: row.make },
      { label: t('vehicleNames.model'), value: row.model },
      { label: t('vehicles.fields.engine'), value: row.engine },
      ...buildProfileFacts(vehicle, [], locale),
      { label: t('sync.fields.status'), value: row.isSold ? t('garage.sold') : null },
      { label: t('sync.fields.coverPhoto'), value: row.coverPhotoId && t('sync.fields.ownPhoto') },
    ],
  };
}

export function describeCustomField(field: CustomField, locale: Locale): RecordDescription {
  return {
    title: field.label,
    fields: [
      { label: locale.t('sync.fields.name'), value: field.label },
      { label: locale.t('sync.fields.value'), value: formatCustomFieldValue(field, locale) },
    ],
  };
}
