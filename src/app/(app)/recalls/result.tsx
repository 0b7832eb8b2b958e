import { Redirect, useLocalSearchParams } from 'expo-router';

import { RecallCheckScreen } from '@/components/recalls/recall-check-screen';
import { useLocale } from '@/lib/i18n/use-locale';
import {
  createMakeModelYearSchema,
  type MakeModelYearInput,
} from '@/lib/vehicle-names/make-model-year';

export default function RecallResultScreen() {
  const { vehicleId, ...carParams } = useLocalSearchParams<
    Partial<MakeModelYearInput> & { vehicleId?: string }
  >();
  const car = createMakeModelYearSchema(useLocale()).safeParse(carParams).data;
  if (!car) return <Redirect href={{ pathname: '/recalls', params: carParams }} />;
  return <RecallCheckScreen car={car} vehicleId={vehicleId} />;
}
