import Svg, { Path } from 'react-native-svg';

import { Column } from '@/components/ui/column';
import { IconPlate } from '@/components/ui/icon-plate';
import { Row } from '@/components/ui/row';
import { VehicleThumbnail } from '@/components/vehicles/vehicle-thumbnail';
import { getItemIcon } from '@/lib/maintenance/templates';
import type { VehicleAppearance } from '@/lib/vehicles/appearance';
import { useColors } from '@/theme/use-theme';

const TEMPLATE_NAMES = ['oil', 'brake_fluid', 'tyres'] as const;
const CONNECTOR_PATH = 'M2 4V8Q2 16 10 16H122Q130 16 130 8V4M66 4V28';

/** Three maintenance icons that are connected to one vehicle. */
export function VisitDrawing({ vehicle }: { vehicle: VehicleAppearance }) {
  const colors = useColors();
  return (
    <Column aria-hidden align="center">
      <Row gap="xl">
        {TEMPLATE_NAMES.map((name) => (
          <IconPlate key={name} icon={getItemIcon(name)} status="info" />
        ))}
      </Row>
      <Svg width={132} height={30}>
        <Path
          d={CONNECTOR_PATH}
          fill="none"
          stroke={colors.borderStrong}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
      <VehicleThumbnail vehicle={vehicle} width={200} />
    </Column>
  );
}
