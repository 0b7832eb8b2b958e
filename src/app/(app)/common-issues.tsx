import { useLocalSearchParams } from 'expo-router';

import {
  ModelIssuesScreen,
  type ModelParams,
} from '@/components/common-issues/model-issues-screen';
import { VehicleIssuesScreen } from '@/components/common-issues/vehicle-issues-screen';
import { MissingVehicleScreen } from '@/components/vehicles/missing-vehicle-screen';
import { useVehicle } from '@/lib/vehicles/use-vehicles';

export default function CommonIssuesScreen() {
  const { vehicleId, ...modelParams } = useLocalSearchParams<
    ModelParams & { vehicleId?: string }
  >();
  const vehicle = useVehicle(vehicleId);
  if (!vehicleId) return <ModelIssuesScreen initialValues={modelParams} />;
  return vehicle ? <VehicleIssuesScreen vehicle={vehicle} /> : <MissingVehicleScreen />;
}
