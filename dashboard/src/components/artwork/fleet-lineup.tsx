import { VehicleDrawing } from './vehicle-drawing';

export function FleetLineup() {
  return (
    <div className="lineup">
      <VehicleDrawing vehicle={{ bodyType: 'van', paintColor: 'yellow' }} />
      <VehicleDrawing vehicle={{ bodyType: 'suv', paintColor: 'blue' }} />
      <VehicleDrawing vehicle={{ bodyType: 'estate', paintColor: 'white' }} />
    </div>
  );
}
