import type { ComponentType } from 'react';

import { CommonIssuesAction } from '@/components/common-issues/common-issues-action';
import { ExportPdfAction } from '@/components/diary/export-pdf-action';
import { HolidayCheckAction } from '@/components/holiday-check/holiday-check-action';
import { RecallCheckAction } from '@/components/recalls/recall-check-action';
import { Row } from '@/components/ui/row';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

const VEHICLE_ACTIONS: ComponentType<{ vehicle: Vehicle }>[] = [
  RecallCheckAction,
  CommonIssuesAction,
  HolidayCheckAction,
  ExportPdfAction,
];

export function VehicleActions({ vehicle }: { vehicle: Vehicle }) {
  return (
    <Row align="stretch">
      {VEHICLE_ACTIONS.map((Action, index) => (
        <Action key={index} vehicle={vehicle} />
      ))}
    </Row>
  );
}
