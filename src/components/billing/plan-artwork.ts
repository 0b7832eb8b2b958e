import type { Plan } from '@/lib/api/generated';
import type { DrawingName } from '@/lib/vehicles/drawings';
import { artworkColors } from '@/theme/colors';

interface PlanArtwork {
  drawing: DrawingName;
  paintColor: string;
  backdropColor: string;
}

const { blueBackdrop, brand, gold, greenBackdrop, ink, silverPaint } = artworkColors;

export const PLAN_ARTWORK: Record<Plan, PlanArtwork> = {
  free: { drawing: 'hatchback', paintColor: silverPaint, backdropColor: brand },
  personal_pro: { drawing: 'coupe', paintColor: silverPaint, backdropColor: blueBackdrop },
  business: { drawing: 'van', paintColor: silverPaint, backdropColor: greenBackdrop },
  business_pro: { drawing: 'suv', paintColor: gold, backdropColor: ink },
};
