import { buildChartLayout, findNearestPoint } from './chart-layout';

const NEWER_CAR = { mileageKm: 60_000, priceCents: 1_200_000 };
const OLDER_CAR = { mileageKm: 110_000, priceCents: 800_000 };

it('puts the price ticks on round amounts', () => {
  const layout = buildChartLayout([NEWER_CAR, OLDER_CAR], 324, 160);

  expect(layout.priceTicks).toEqual([800_000, 1_000_000, 1_200_000]);
});

it('omits mileage ticks that would overlap on a narrow screen', () => {
  const layout = buildChartLayout([NEWER_CAR, OLDER_CAR], 254, 160);

  expect(layout.mileageTicks).toEqual([60_000, 90_000]);
});

it('has no negative mileage tick for new cars', () => {
  const layout = buildChartLayout([{ mileageKm: 10, priceCents: 4_000_000 }], 324, 160);

  expect(layout.mileageTicks).toEqual([0]);
});

it('selects the point nearest to a tap', () => {
  const layout = buildChartLayout([NEWER_CAR, OLDER_CAR], 324, 160);

  const point = findNearestPoint([NEWER_CAR, OLDER_CAR], layout, { x: 280, y: 110 });

  expect(point).toBe(OLDER_CAR);
});
