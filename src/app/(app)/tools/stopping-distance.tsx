import { Breakdown } from '@/components/tools/breakdown';
import { BreakdownRow } from '@/components/tools/breakdown-row';
import { useSeriesColors } from '@/components/tools/charts/use-series-colors';
import { NumberField } from '@/components/tools/number-field';
import { StoppingLane } from '@/components/tools/technical/stopping-lane';
import { ToolScreen } from '@/components/tools/tool-screen';
import { ChartLegend } from '@/components/ui/chart-legend';
import { Column } from '@/components/ui/column';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatQuantity } from '@/lib/tools/format';
import { createStoppingSchema } from '@/lib/tools/technical/forms';
import {
  calculateStoppingDistance,
  STOPPING_SOURCE,
} from '@/lib/tools/technical/stopping-distance';
import { useToolForm } from '@/lib/tools/use-tool-form';

const BRAKING_MODES = ['normal', 'emergency'] as const;

/** Keeps the scale fixed at town speeds, so that the cars move as the speed changes. */
const MIN_LANE_METERS = 55;

export default function StoppingDistanceScreen() {
  const locale = useLocale();
  const { t } = locale;
  const seriesColors = useSeriesColors();
  const { control, input, isValid } = useToolForm(createStoppingSchema(locale), { speedKmh: '50' });
  const distance = calculateStoppingDistance(input.speedKmh);
  const { reactionMeters, normal, emergency } = distance;
  const formatMeters = (meters: number) => formatQuantity(locale, meters, 'm', 1);

  return (
    <ToolScreen
      toolId="stopping-distance"
      isValid={isValid}
      result={{ label: t('tools.stopping.result'), value: formatMeters(normal.totalMeters) }}
      figures={[
        { label: t('tools.stopping.emergency'), value: formatMeters(emergency.totalMeters) },
      ]}
      drawing={
        <Column gap="sm">
          {BRAKING_MODES.map((mode) => (
            <StoppingLane
              key={mode}
              label={t(`tools.stopping.${mode}`)}
              reactionMeters={reactionMeters}
              brakingMeters={distance[mode].brakingMeters}
              laneMeters={Math.max(normal.totalMeters, MIN_LANE_METERS)}
            />
          ))}
          <ChartLegend
            colors={seriesColors}
            labels={[t('tools.stopping.reaction'), t('tools.stopping.braking')]}
          />
        </Column>
      }
      details={
        <Breakdown notes={[t('tools.stopping.note')]}>
          <BreakdownRow
            label={t('tools.stopping.reaction')}
            detail={`${input.speedKmh} ÷ 10 × 3`}
            value={formatMeters(reactionMeters)}
          />
          <BreakdownRow
            label={t('tools.stopping.braking')}
            detail={`(${input.speedKmh} ÷ 10)²`}
            value={formatMeters(normal.brakingMeters)}
          />
          <BreakdownRow label={t('tools.total')} value={formatMeters(normal.totalMeters)} isTotal />
        </Breakdown>
      }
      sources={[STOPPING_SOURCE]}
    >
      <NumberField
        control={control}
        name="speedKmh"
        label={t('tools.stopping.speed')}
        unit="km/h"
      />
    </ToolScreen>
  );
}
