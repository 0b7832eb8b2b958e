import { scaleLinear } from 'd3-scale';

import type { TripPurpose } from '@/lib/api/generated';
import type { CostGroup } from '@/lib/diary/categories';
import type { ChartInterval } from '@/lib/diary/chart-bars';
import { sumBy } from '@/lib/sum-by';
import { useLocale } from '~/lib/preferences';

import { ChartLegend } from './chart-legend';

const TICK_COUNT = 4;

interface ChartSeries {
  /** Selects the color in charts.css. */
  name: CostGroup | TripPurpose;
  label: string;
  monthlyValues: { month: string; value: number }[];
}

interface BarChartProps {
  intervals: ChartInterval[];
  /** From the bottom of a bar to its top. */
  series: ChartSeries[];
  formatValue(value: number): string;
}

/** Returns each series' sum over the months that start with monthPrefix. */
function sumSeries(series: ChartSeries[], monthPrefix: string) {
  return series.map(({ name, label, monthlyValues }) => ({
    name,
    label,
    value: sumBy(monthlyValues, ({ month, value }) => (month.startsWith(monthPrefix) ? value : 0)),
  }));
}

export function BarChart({ intervals, series, formatValue }: BarChartProps) {
  const { formatDate } = useLocale();
  const bars = intervals.map(({ key, unit }) => ({
    title: unit === 'month' ? formatDate(key, 'monthYear') : key,
    axisLabel: unit === 'month' ? formatDate(key, 'shortMonth') : key,
    segments: sumSeries(series, key),
  }));
  const heights = bars.map((bar) => sumBy(bar.segments, ({ value }) => Math.max(value, 0)));
  const scalePercent = scaleLinear([0, Math.max(...heights, 1)], [0, 100]).nice(TICK_COUNT);

  return (
    <div className="chart">
      <div className="chart-plot">
        {scalePercent.ticks(TICK_COUNT).map((tick) => (
          <div
            key={tick}
            aria-hidden
            className="chart-tick"
            style={{ bottom: `${scalePercent(tick)}%` }}
          >
            <small>{formatValue(tick)}</small>
          </div>
        ))}
        {bars.map(({ title, axisLabel, segments }) => {
          const summary = `${title}: ${formatValue(sumBy(segments, ({ value }) => value))}`;
          return (
            <div key={title} role="img" tabIndex={0} aria-label={summary} className="chart-bar">
              {segments.map(
                ({ name, value }) =>
                  value > 0 && (
                    <div
                      key={name}
                      data-series={name}
                      style={{ height: `${scalePercent(value)}%` }}
                    />
                  ),
              )}
              <small>{axisLabel}</small>
              <div className="chart-tooltip">
                <strong>{summary}</strong>
                <ChartLegend entries={segments} formatValue={formatValue} />
              </div>
            </div>
          );
        })}
      </div>
      <ChartLegend entries={sumSeries(series, '')} formatValue={formatValue} />
    </div>
  );
}
