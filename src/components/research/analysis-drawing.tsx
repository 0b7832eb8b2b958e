import type { ReactNode } from 'react';

import { InvoiceDrawing } from '@/components/invoice/invoice-drawing';
import { AdvertDrawing } from '@/components/price/advert-drawing';
import { VehicleThumbnail } from '@/components/vehicles/vehicle-thumbnail';
import { DashboardDrawing } from '@/components/warning-light/dashboard-drawing';
import type { ResearchKind } from '@/lib/api/generated';

const VEHICLE_WIDTH = 220;
const DRAWINGS: Record<ResearchKind, ReactNode> = {
  scan: (
    <VehicleThumbnail
      vehicle={{ bodyType: 'hatchback', paintColor: 'white' }}
      width={VEHICLE_WIDTH}
    />
  ),
  price: <AdvertDrawing />,
  invoice: <InvoiceDrawing />,
  warning_light: <DashboardDrawing symbol="engine" color="yellow" />,
  common_issues: (
    <VehicleThumbnail vehicle={{ bodyType: 'sedan', paintColor: 'silver' }} width={VEHICLE_WIDTH} />
  ),
  holiday: (
    <VehicleThumbnail vehicle={{ bodyType: 'estate', paintColor: 'white' }} width={VEHICLE_WIDTH} />
  ),
};

/** The subject of an analysis, sized for a PhotoGuide. */
export function AnalysisDrawing({ kind }: { kind: ResearchKind }) {
  return DRAWINGS[kind];
}
