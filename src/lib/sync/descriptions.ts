import { getTableColumns } from 'drizzle-orm';

import { describeChecklistEntry } from '@/lib/checklists/sync-descriptions';
import { describeDamage } from '@/lib/damages/describe-damage';
import type { RecordMetadata } from '@/lib/database/record-columns';
import { describeDiaryEntry } from '@/lib/diary/sync-descriptions';
import type { Locale } from '@/lib/i18n/locale';
import {
  describeMaintenanceItem,
  describeWorkshopVisit,
} from '@/lib/maintenance/sync-descriptions';
import { describeSpot } from '@/lib/parking/sync-descriptions';
import { describeTrip } from '@/lib/trips/describe-trip';
import { describeCustomField, describeVehicle } from '@/lib/vehicles/sync-descriptions';

import type { RecordDescription } from './record-description';
import { getRecordTable, type RecordRow, type RecordType } from './record-types';

type Describers = {
  [Type in RecordType]: (row: RecordRow<Type>, locale: Locale) => RecordDescription;
};

const DESCRIBERS: Describers = {
  vehicle: describeVehicle,
  customField: describeCustomField,
  diaryEntry: describeDiaryEntry,
  maintenanceItem: describeMaintenanceItem,
  workshopVisit: describeWorkshopVisit,
  parkingSpot: describeSpot,
  checklistEntry: describeChecklistEntry,
  trip: describeTrip,
  damage: describeDamage,
  auditPlan: ({ title }) => ({ title, fields: [] }),
  auditResult: ({ title }) => ({ title, fields: [] }),
  photo: ({ createdAt }, { t, formatDate }) => ({
    title: t('photos.label', { date: formatDate(createdAt) }),
    fields: [],
  }),
  recallRepair: ({ campaignId }, { t }) => ({
    title: `${t('recalls.repair.badge')}: ${campaignId}`,
    fields: [],
  }),
  research: ({ kind }, { t }) => ({ title: t(`research.kinds.${kind}`), fields: [] }),
};

export function describeRecord<Type extends RecordType>(
  type: Type,
  record: RecordMetadata,
  locale: Locale,
): RecordDescription {
  // A queued new record lacks the optional fields that its writer omitted.
  const keys = Object.keys(getTableColumns(getRecordTable(type)));
  const row = { ...Object.fromEntries(keys.map((key) => [key, null])), ...record };
  return DESCRIBERS[type](row as RecordRow<Type>, locale);
}
