import { useLocale } from '@/lib/i18n/use-locale';
import { getVehicleName } from '@/lib/vehicles/names';
import { useVehicle } from '@/lib/vehicles/use-vehicles';

import type { RecordType } from './record-types';

/** "Diary entry · Daily" */
export function useRecordCaption(type: RecordType, vehicleId: string | null): string {
  const { t } = useLocale();
  const vehicle = useVehicle(vehicleId);
  const typeName = t(`sync.types.${type}`, { count: 1 });
  return vehicle && type !== 'vehicle' ? `${typeName} · ${getVehicleName(vehicle)}` : typeName;
}
