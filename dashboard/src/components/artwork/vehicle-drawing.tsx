import { getVehicleArtwork, type VehicleAppearance } from '@/lib/vehicles/appearance';
import { buildDrawingSvg } from '@/lib/vehicles/drawings';

export function VehicleDrawing({ vehicle }: { vehicle: VehicleAppearance }) {
  const { drawingName, paint } = getVehicleArtwork(vehicle);
  const svg = buildDrawingSvg(drawingName, paint, '');
  return <img alt="" className="drawing" src={`data:image/svg+xml,${encodeURIComponent(svg)}`} />;
}
