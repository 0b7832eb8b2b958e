import type { Plan } from '@/lib/api/generated';
import type { VehicleArtwork } from '@/lib/vehicles/appearance';
import { artworkColors } from '@/theme/colors';

const { blueBackdrop, brand, gold, greenBackdrop, ink, silverPaint } = artworkColors;

export const PLAN_ARTWORK: Record<Plan, VehicleArtwork> = {
  free: { drawingName: 'hatchback', paint: silverPaint, backdrop: brand },
  personal_pro: { drawingName: 'coupe', paint: silverPaint, backdrop: blueBackdrop },
  business: { drawingName: 'van', paint: silverPaint, backdrop: greenBackdrop },
  business_pro: { drawingName: 'suv', paint: gold, backdrop: ink },
};
