import { FormSwitchRow } from '@/components/forms/form-switch-row';
import { Breakdown } from '@/components/tools/breakdown';
import { BreakdownRow } from '@/components/tools/breakdown-row';
import { EnergyFields } from '@/components/tools/costs/energy-fields';
import { FieldPair } from '@/components/tools/field-pair';
import { GaragePrefill } from '@/components/tools/garage-prefill';
import { JourneyCard } from '@/components/tools/journey-card';
import { NumberField } from '@/components/tools/number-field';
import { ToolScreen } from '@/components/tools/tool-screen';
import { useLocale } from '@/lib/i18n/use-locale';
import { calculateTripCosts, CO2_SOURCE, ENERGY_UNITS } from '@/lib/tools/costs/energy';
import { buildEnergyDefaults, createTripCostsSchema } from '@/lib/tools/costs/forms';
import { formatQuantity } from '@/lib/tools/format';
import { prefillEnergy } from '@/lib/tools/prefill';
import { useToolForm } from '@/lib/tools/use-tool-form';

export default function FuelCostsScreen() {
  const locale = useLocale();
  const { t, formatMoney } = locale;
  const { control, values, input, isValid, updateValues } = useToolForm(
    createTripCostsSchema(locale),
    {
      distanceKm: '300',
      personCount: '2',
      isRoundTrip: false,
      energy: buildEnergyDefaults(locale),
    },
  );
  const trip = calculateTripCosts(input);
  const distance = formatQuantity(
    locale,
    trip.totalKm,
    'km',
    Number.isInteger(trip.totalKm) ? 0 : 1,
  );
  const quantity = formatQuantity(locale, trip.quantity, ENERGY_UNITS[input.energy.type], 1);

  return (
    <ToolScreen
      toolId="fuel-costs"
      isValid={isValid}
      result={{ label: t('tools.trip.result'), value: formatMoney(trip.totalCents) }}
      figures={[{ label: t('tools.trip.perPerson'), value: formatMoney(trip.centsPerPerson) }]}
      drawing={
        <JourneyCard
          caption={t(input.isRoundTrip ? 'tools.roundTrip' : 'tools.oneWay')}
          items={[{ title: `${distance} · ${quantity}` }]}
        />
      }
      details={
        <Breakdown>
          <BreakdownRow label={t('tools.trip.quantity', { distance })} value={quantity} />
          <BreakdownRow
            label={t('tools.energy.co2')}
            value={formatQuantity(locale, trip.co2Kg, 'kg', 1)}
          />
          <BreakdownRow label={t('tools.trip.per100Km')} value={formatMoney(trip.centsPer100Km)} />
          <BreakdownRow label={t('tools.total')} value={formatMoney(trip.totalCents)} isTotal />
        </Breakdown>
      }
      sources={[CO2_SOURCE]}
    >
      <GaragePrefill
        buildPrefill={(facts) => prefillEnergy(facts, values.energy, locale)}
        onPrefill={updateValues}
      />
      <FieldPair>
        <NumberField
          control={control}
          name="distanceKm"
          label={t('tools.trip.distance')}
          unit="km"
        />
        <NumberField control={control} name="personCount" label={t('tools.trip.personCount')} />
      </FieldPair>
      <EnergyFields control={control} name="energy" type={values.energy.type} />
      <FormSwitchRow control={control} name="isRoundTrip" label={t('tools.roundTrip')} />
    </ToolScreen>
  );
}
