import { useLocale } from '@/lib/i18n/use-locale';
import { type ConsumptionResult, ENERGY_UNITS, type EnergyType } from '@/lib/tools/costs/energy';
import { formatDifference, formatQuantity } from '@/lib/tools/format';

import { Breakdown } from '../breakdown';
import { BreakdownRow } from '../breakdown-row';

interface ConsumptionBreakdownProps {
  result: ConsumptionResult;
  energyType: EnergyType;
}

export function ConsumptionBreakdown({ result, energyType }: ConsumptionBreakdownProps) {
  const locale = useLocale();
  const { t } = locale;
  return (
    <Breakdown notes={[t('tools.consumption.methodNote'), t('tools.consumption.co2Note')]}>
      {result.deviationPercent !== null && (
        <BreakdownRow
          label={t('tools.consumption.deviation')}
          value={formatDifference(locale, result.deviationPercent, '%')}
        />
      )}
      <BreakdownRow
        label={t('tools.energy.co2')}
        value={formatQuantity(locale, result.co2Kg, 'kg', 1)}
      />
      <BreakdownRow
        label={t('tools.consumption.annualQuantity')}
        value={formatQuantity(locale, result.annualQuantity, ENERGY_UNITS[energyType])}
      />
      <BreakdownRow
        label={t('tools.consumption.annualCo2')}
        value={formatQuantity(locale, result.annualCo2Kg, 'kg', 1)}
        isTotal
      />
    </Breakdown>
  );
}
