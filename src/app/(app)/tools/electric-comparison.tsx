import { Breakdown } from '@/components/tools/breakdown';
import { BreakdownRow } from '@/components/tools/breakdown-row';
import { BreakEvenChart } from '@/components/tools/costs/break-even-chart';
import { EnergyUseFields } from '@/components/tools/costs/energy-use-fields';
import { FieldPair } from '@/components/tools/field-pair';
import { GaragePrefill } from '@/components/tools/garage-prefill';
import { NumberField } from '@/components/tools/number-field';
import { ToolScreen } from '@/components/tools/tool-screen';
import { Section } from '@/components/ui/section';
import { useLocale } from '@/lib/i18n/use-locale';
import {
  COMPARED_DRIVES,
  compareDrives,
  COMPARISON_SOURCE,
  formatBreakEven,
} from '@/lib/tools/costs/electric-comparison';
import { buildEnergyDefaults, createComparisonSchema } from '@/lib/tools/costs/forms';
import { prefillComparedCar } from '@/lib/tools/prefill';
import { useToolForm } from '@/lib/tools/use-tool-form';

export default function ElectricComparisonScreen() {
  const locale = useLocale();
  const { t, formatRoundedMoney, formatNumber } = locale;
  const { fuel, electricity } = buildEnergyDefaults(locale);
  const { control, values, input, isValid, updateValues } = useToolForm(
    createComparisonSchema(locale),
    {
      annualKm: formatNumber(15_000),
      yearCount: '8',
      electric: {
        ...electricity,
        priceCents: formatNumber(35_000),
        annualFixedCents: formatNumber(1200),
      },
      combustion: {
        ...fuel,
        priceCents: formatNumber(30_000),
        annualFixedCents: formatNumber(1500),
      },
    },
  );
  const comparison = compareDrives(input);
  const saving = {
    label: t(`tools.comparison.${comparison.cheaperDrive}.saves`),
    value: formatRoundedMoney(comparison.savingCents),
  };

  return (
    <ToolScreen
      toolId="electric-comparison"
      isValid={isValid}
      result={saving}
      figures={[
        { label: t('tools.comparison.breakEven'), value: formatBreakEven(comparison, locale) },
      ]}
      drawing={<BreakEvenChart comparison={comparison} yearCount={input.yearCount} />}
      details={
        <Breakdown notes={[t('tools.comparison.resaleNote')]}>
          {COMPARED_DRIVES.map((drive) => {
            const { priceCents, annualCents, totalCents } = comparison[drive];
            const runningCosts = `${input.yearCount} × ${formatRoundedMoney(annualCents)}`;
            return (
              <BreakdownRow
                key={drive}
                label={t(`tools.comparison.${drive}.car`)}
                detail={`${formatRoundedMoney(priceCents)} + ${runningCosts}`}
                value={formatRoundedMoney(totalCents)}
              />
            );
          })}
          <BreakdownRow {...saving} isTotal />
        </Breakdown>
      }
      sources={[COMPARISON_SOURCE]}
    >
      <GaragePrefill
        buildPrefill={(facts) => prefillComparedCar(facts, values, locale)}
        onPrefill={updateValues}
      />
      <FieldPair>
        <NumberField control={control} name="annualKm" label={t('tools.annualKm')} unit="km" />
        <NumberField control={control} name="yearCount" label={t('tools.yearCount')} />
      </FieldPair>
      {COMPARED_DRIVES.map((drive) => (
        <Section key={drive} title={t(`tools.comparison.${drive}.car`)}>
          <FieldPair>
            <NumberField
              control={control}
              name={`${drive}.priceCents`}
              label={t('tools.price')}
              unit="€"
            />
            <NumberField
              control={control}
              name={`${drive}.annualFixedCents`}
              label={t('tools.comparison.fixedCosts')}
              hint={t('tools.comparison.fixedCostsHint')}
              unit={t('tools.eurosPerYear')}
            />
          </FieldPair>
          <EnergyUseFields control={control} name={drive} isElectric={drive === 'electric'} />
        </Section>
      ))}
    </ToolScreen>
  );
}
