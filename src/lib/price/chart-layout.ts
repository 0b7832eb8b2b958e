import { scaleLinear } from 'd3-scale';

const MIN_MILEAGE_MARGIN_KM = 2000;
const MIN_PRICE_MARGIN_CENTS = 20_000;
const MARGIN_SHARE = 0.1;
const PRICE_TICK_COUNT = 3;
const MILEAGE_TICK_COUNT = 5;
const MIN_MILEAGE_TICK_SPACING = 84;

export const PLOT_INSETS = { top: 8, bottom: 24, left: 64 };

interface PricePoint {
  mileageKm: number;
  priceCents: number;
}

/** A point without a mileage extends only the price axis. */
interface PartialPricePoint {
  mileageKm: number | null;
  priceCents: number;
}

interface Position {
  x: number;
  y: number;
}

export interface ChartLayout {
  width: number;
  height: number;
  getX(mileageKm: number): number;
  getY(priceCents: number): number;
  mileageTicks: number[];
  priceTicks: number[];
}

function buildDomain(values: number[], minMargin: number): [number, number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const margin = Math.max(minMargin, (max - min) * MARGIN_SHARE);
  return [min - margin, max + margin];
}

export function buildChartLayout(
  points: PartialPricePoint[],
  width: number,
  height: number,
): ChartLayout {
  const mileagesKm = points.flatMap((point) => point.mileageKm ?? []);
  const pricesCents = points.map((point) => point.priceCents);
  const getX = scaleLinear(buildDomain(mileagesKm, MIN_MILEAGE_MARGIN_KM), [
    PLOT_INSETS.left,
    width,
  ]);
  const getY = scaleLinear(buildDomain(pricesCents, MIN_PRICE_MARGIN_CENTS), [
    height - PLOT_INSETS.bottom,
    PLOT_INSETS.top,
  ]);
  const mileageTicks: number[] = [];
  for (const tick of getX.ticks(MILEAGE_TICK_COUNT)) {
    const previousTick = mileageTicks.at(-1);
    const isOverlapping =
      previousTick !== undefined && getX(tick) - getX(previousTick) < MIN_MILEAGE_TICK_SPACING;
    const isClipped = getX(tick) > width - MIN_MILEAGE_TICK_SPACING / 2;
    if (tick >= 0 && !isOverlapping && !isClipped) mileageTicks.push(tick);
  }
  const priceTicks = getY.ticks(PRICE_TICK_COUNT).filter((tick) => tick >= 0);
  return { width, height, getX, getY, mileageTicks, priceTicks };
}

export function findNearestPoint<Point extends PricePoint>(
  points: Point[],
  { getX, getY }: ChartLayout,
  { x, y }: Position,
): Point | undefined {
  const distances = points.map((point) =>
    Math.hypot(getX(point.mileageKm) - x, getY(point.priceCents) - y),
  );
  return points[distances.indexOf(Math.min(...distances))];
}
