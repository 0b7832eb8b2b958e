import type { RecallCategory } from '@/lib/api/generated';

/** In the coordinates of the hatchback drawing. A category without a typical position has none. */
export const COMPONENT_POSITIONS: Partial<Record<RecallCategory, [x: number, y: number]>> = {
  airbags: [226, 52],
  seat_belts: [163, 50],
  seats: [190, 88],
  traction_battery: [196, 120],
  emergency_call: [196, 26],
  tow_bar: [24, 118],
  fuel_system: [128, 104],
  brakes: [308, 118],
  steering: [250, 76],
  drivetrain: [264, 114],
  suspension: [308, 90],
  wheels: [84, 118],
  exhaust: [34, 124],
  lights: [360, 86],
  driver_assistance: [214, 30],
  visibility: [244, 44],
  locks: [179, 74],
  engine: [326, 80],
  electrical_system: [280, 78],
  body: [128, 88],
};
