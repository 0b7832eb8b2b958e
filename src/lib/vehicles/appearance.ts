import { paintColors } from '@/theme/paint-colors';

import type { DrawingName } from './drawings';
import type { Vehicle } from './use-vehicles';

export type VehicleAppearance = Pick<Vehicle, 'bodyType' | 'paintColor'>;

export const DEFAULT_APPEARANCE: VehicleAppearance = { bodyType: null, paintColor: null };

export interface VehicleArtwork {
  drawingName: DrawingName;
  paint: string;
  backdrop: string;
}

export function getVehicleArtwork({ bodyType, paintColor }: VehicleAppearance): VehicleArtwork {
  return { drawingName: bodyType ?? 'hatchback', ...paintColors[paintColor ?? 'silver'] };
}
