import { FormChoiceField } from '@/components/forms/form-choice-field';
import { ComparisonBars } from '@/components/tools/charts/comparison-bars';
import { FieldPair } from '@/components/tools/field-pair';
import { NumberField } from '@/components/tools/number-field';
import { CommutingBreakdown } from '@/components/tools/taxes/commuting-breakdown';
import { ToolScreen } from '@/components/tools/tool-screen';
import { useLocale } from '@/lib/i18n/use-locale';
import { calculateCommutingAllowance, COMMUTE_MODES, TAX_YEARS } from '@/lib/tools/taxes/commuting';
import { createCommutingSchema } from '@/lib/tools/taxes/income-tax-forms';
import { useToolForm } from '@/lib/tools/use-tool-form';

export default function CommutingScreen() {
  const locale = useLocale();
  const { t, formatMoney, formatRoundedMoney } = locale;
  const { control, values, input, isValid } = useToolForm(createCommutingSchema(locale), {
    distanceKm: '25',
    dayCount: '220',
    taxYear: TAX_YEARS[0],
    mode: 'car',
    ticketCents: '',
  });
  const allowance = calculateCommutingAllowance(input);

  return (
    <ToolScreen
      toolId="commuting"
      isValid={isValid}
      result={{ label: t('tools.commuting.result'), value: formatMoney(allowance.allowanceCents) }}
      drawing={
        <ComparisonBars
          actual={{ label: t('tools.commuting.allowance'), value: allowance.allowanceCents }}
          reference={{ label: t('tools.commuting.lumpSum'), value: allowance.lumpSumCents }}
          formatValue={formatRoundedMoney}
        />
      }
      details={<CommutingBreakdown allowance={allowance} dayCount={input.dayCount} />}
      sources={[allowance.source]}
    >
      <FieldPair>
        <NumberField
          control={control}
          name="distanceKm"
          label={t('tools.commuting.distance')}
          unit="km"
        />
        <NumberField control={control} name="dayCount" label={t('tools.commuting.dayCount')} />
      </FieldPair>
      <FormChoiceField
        control={control}
        name="mode"
        label={t('tools.commuting.mode')}
        variant="select"
        options={COMMUTE_MODES.map((value) => ({
          value,
          label: t(`tools.commuting.modes.${value}`),
        }))}
      />
      {values.mode === 'publicTransport' && (
        <NumberField
          control={control}
          name="ticketCents"
          label={t('tools.commuting.tickets')}
          unit="€"
          optional
        />
      )}
      <FormChoiceField
        control={control}
        name="taxYear"
        label={t('tools.commuting.taxYear')}
        variant="select"
        options={TAX_YEARS.map((value) => ({ value, label: String(value) }))}
      />
    </ToolScreen>
  );
}
