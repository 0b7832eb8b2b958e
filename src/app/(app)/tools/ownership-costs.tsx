import { Breakdown } from '@/components/tools/breakdown';
import { BreakdownRow } from '@/components/tools/breakdown-row';
import { SplitBar } from '@/components/tools/charts/split-bar';
import { EnergyFields } from '@/components/tools/costs/energy-fields';
import { FieldPair } from '@/components/tools/field-pair';
import { GaragePrefill } from '@/components/tools/garage-prefill';
import { NumberField } from '@/components/tools/number-field';
import { ToolScreen } from '@/components/tools/tool-screen';
import { useLocale } from '@/lib/i18n/use-locale';
import { buildEnergyDefaults, createOwnershipSchema } from '@/lib/tools/costs/forms';
import { calculateOwnershipCosts, OWNERSHIP_SOURCE } from '@/lib/tools/costs/ownership-costs';
import { prefillEnergy } from '@/lib/tools/prefill';
import { useToolForm } from '@/lib/tools/use-tool-form';

export default function OwnershipCostsScreen() {
  const locale = useLocale();
  const { t, formatMoney, formatRoundedMoney, formatNumber } = locale;
  const { control, values, input, isValid, updateValues } = useToolForm(
    createOwnershipSchema(locale),
    {
      priceCents: formatNumber(25_000),
      resaleCents: formatNumber(12_000),
      yearCount: '5',
      annualKm: formatNumber(15_000),
      energy: buildEnergyDefaults(locale),
      insuranceCents: '750',
      taxCents: '120',
      upkeepCents: '900',
    },
  );
  const costs = calculateOwnershipCosts(input);
  const parts = costs.parts.map((part) => ({ ...part, label: t(`tools.ownership.${part.kind}`) }));
  const annualProps = { control, unit: t('tools.eurosPerYear') };

  return (
    <ToolScreen
      toolId="ownership-costs"
      isValid={isValid}
      result={{ label: t('tools.ownership.result'), value: formatRoundedMoney(costs.monthlyCents) }}
      figures={[{ label: t('tools.ownership.perKm'), value: formatMoney(costs.centsPerKm) }]}
      drawing={<SplitBar parts={parts.map(({ label, cents }) => ({ label, value: cents }))} />}
      details={
        <Breakdown>
          {parts.map(({ label, cents, monthlyCents }) => (
            <BreakdownRow
              key={label}
              label={label}
              detail={t('tools.ownership.monthlyAmount', { amount: formatMoney(monthlyCents) })}
              value={formatMoney(cents)}
            />
          ))}
          <BreakdownRow
            label={t('tools.total')}
            detail={t('tools.years', { count: input.yearCount })}
            value={formatMoney(costs.totalCents)}
            isTotal
          />
        </Breakdown>
      }
      sources={[OWNERSHIP_SOURCE]}
    >
      <GaragePrefill
        buildPrefill={(facts) => prefillEnergy(facts, values.energy, locale)}
        onPrefill={updateValues}
      />
      <FieldPair>
        <NumberField control={control} name="priceCents" label={t('tools.price')} unit="€" />
        <NumberField
          control={control}
          name="resaleCents"
          label={t('tools.ownership.resale')}
          unit="€"
        />
      </FieldPair>
      <FieldPair>
        <NumberField control={control} name="annualKm" label={t('tools.annualKm')} unit="km" />
        <NumberField control={control} name="yearCount" label={t('tools.yearCount')} />
      </FieldPair>
      <EnergyFields control={control} name="energy" type={values.energy.type} />
      <FieldPair>
        <NumberField
          {...annualProps}
          name="insuranceCents"
          label={t('tools.ownership.insurance')}
        />
        <NumberField {...annualProps} name="taxCents" label={t('tools.ownership.tax')} />
      </FieldPair>
      <NumberField
        {...annualProps}
        name="upkeepCents"
        label={t('tools.ownership.upkeep')}
        hint={t('tools.ownership.upkeepHint')}
      />
    </ToolScreen>
  );
}
