import type { RecordsByType } from '@/lib/api/generated';
import { checklistEntries } from '@/lib/database/schema/checklists';
import { diaryEntries } from '@/lib/database/schema/diary';
import { auditPlans, auditResults, damages, trips } from '@/lib/database/schema/fleet';
import { maintenanceItems, workshopVisits } from '@/lib/database/schema/maintenance';
import { parkingSpots } from '@/lib/database/schema/parking';
import { photos } from '@/lib/database/schema/photos';
import { recallRepairs } from '@/lib/database/schema/recalls';
import { researchRecords } from '@/lib/database/schema/research';
import { customFields, vehicles } from '@/lib/database/schema/vehicles';

/** Records that belong to a vehicle, and are deleted with it. */
export const VEHICLE_SCOPED_TABLES = {
  photo: photos,
  recallRepair: recallRepairs,
  customField: customFields,
  diaryEntry: diaryEntries,
  workshopVisit: workshopVisits,
  maintenanceItem: maintenanceItems,
  trip: trips,
  damage: damages,
  auditPlan: auditPlans,
  auditResult: auditResults,
};

/** The compiler checks each table against the server's schema. */
export const RECORD_TABLES = {
  vehicle: vehicles,
  ...VEHICLE_SCOPED_TABLES,
  research: researchRecords,
  parkingSpot: parkingSpots,
  checklistEntry: checklistEntries,
} satisfies { [Type in keyof RecordsByType]: { $inferSelect: RecordsByType[Type][number] } };

/** The types that only the server creates. */
export const PULL_ONLY_TYPES: (keyof RecordsByType)[] = ['auditPlan', 'auditResult', 'research'];
