import { ComparisonBars } from '@/components/tools/charts/comparison-bars';
import { ConsumptionBreakdown } from '@/components/tools/costs/consumption-breakdown';
import { EnergyTypeField } from '@/components/tools/costs/energy-type-field';
import { FieldPair } from '@/components/tools/field-pair';
import { GaragePrefill } from '@/components/tools/garage-prefill';
import { NumberField } from '@/components/tools/number-field';
import { ToolScreen } from '@/components/tools/tool-screen';
import { useLocale } from '@/lib/i18n/use-locale';
import {
  evaluateMeasurement,
  CO2_SOURCE,
  ENERGY_UNITS,
  type EnergyType,
} from '@/lib/tools/costs/energy';
import { createConsumptionSchema } from '@/lib/tools/costs/forms';
import { formatQuantity } from '@/lib/tools/format';
import { prefillMeasurement } from '@/lib/tools/prefill';
import { useToolForm } from '@/lib/tools/use-tool-form';

export default function ConsumptionScreen() {
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const { control, values, input, isValid, updateValues } = useToolForm(
    createConsumptionSchema(locale),
    {
      energyType: 'petrol' as EnergyType,
      distanceKm: '620',
      quantity: '42',
      annualKm: formatNumber(15_000),
      ratedConsumption: formatNumber(5.7, 1),
    },
  );
  const result = evaluateMeasurement(input);
  const unit = ENERGY_UNITS[values.energyType];
  const consumptionUnit = `${unit}/100\u00a0km`;

  return (
    <ToolScreen
      toolId="consumption"
      isValid={isValid}
      result={{
        label: t('tools.consumption.result'),
        value: formatQuantity(locale, result.consumption, unit, 1),
      }}
      figures={[{ label: 'CO₂', value: formatQuantity(locale, result.co2GramsPerKm, 'g/km') }]}
      drawing={
        <ComparisonBars
          actual={{ label: t('tools.consumption.measured'), value: result.consumption }}
          reference={{ label: t('tools.consumption.rated'), value: input.ratedConsumption }}
          formatValue={(value) => formatQuantity(locale, value, consumptionUnit, 1)}
        />
      }
      details={<ConsumptionBreakdown result={result} energyType={input.energyType} />}
      sources={[CO2_SOURCE]}
    >
      <GaragePrefill
        buildPrefill={(facts) => prefillMeasurement(facts, locale)}
        onPrefill={updateValues}
      />
      <EnergyTypeField control={control} name="energyType" />
      <FieldPair>
        <NumberField
          control={control}
          name="distanceKm"
          label={t('tools.consumption.distance')}
          unit="km"
        />
        <NumberField
          control={control}
          name="quantity"
          label={t(`tools.consumption.${values.energyType === 'electric' ? 'charged' : 'filled'}`)}
          unit={unit}
        />
      </FieldPair>
      <NumberField
        control={control}
        name="ratedConsumption"
        label={t('tools.consumption.rated')}
        unit={consumptionUnit}
        optional
      />
      <NumberField control={control} name="annualKm" label={t('tools.annualKm')} unit="km" />
    </ToolScreen>
  );
}
