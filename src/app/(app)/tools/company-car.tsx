import { FormChoiceField } from '@/components/forms/form-choice-field';
import { FormDateField } from '@/components/forms/form-date-field';
import { SplitBar } from '@/components/tools/charts/split-bar';
import { FieldPair } from '@/components/tools/field-pair';
import { NumberField } from '@/components/tools/number-field';
import { CompanyCarBreakdown } from '@/components/tools/taxes/company-car-breakdown';
import { ToolScreen } from '@/components/tools/tool-screen';
import { getToday } from '@/lib/dates/calendar-date';
import { useLocale } from '@/lib/i18n/use-locale';
import {
  calculateCompanyCarBenefit,
  COMPANY_CAR_DRIVES,
  COMPANY_CAR_SOURCE,
} from '@/lib/tools/taxes/company-car';
import { createCompanyCarSchema } from '@/lib/tools/taxes/income-tax-forms';
import { useToolForm } from '@/lib/tools/use-tool-form';

export default function CompanyCarScreen() {
  const locale = useLocale();
  const { t, formatMoney, formatRoundedMoney, formatNumber } = locale;
  const { control, values, input, isValid } = useToolForm(createCompanyCarSchema(locale), {
    drive: 'combustion',
    listPriceCents: formatNumber(45_000),
    commuteKm: '20',
    acquiredOn: getToday(),
    co2GramsPerKm: '30',
    rangeKm: '80',
    taxRatePercent: '35',
  });
  const benefit = calculateCompanyCarBenefit(input);

  return (
    <ToolScreen
      toolId="company-car"
      isValid={isValid}
      result={{ label: t('tools.companyCar.result'), value: formatMoney(benefit.benefitCents) }}
      figures={[{ label: t('tools.companyCar.tax'), value: formatRoundedMoney(benefit.taxCents) }]}
      drawing={
        <SplitBar
          parts={[
            { label: t('tools.companyCar.privateUse'), value: benefit.privateUseCents },
            { label: t('tools.companyCar.commute'), value: benefit.commuteCents },
          ]}
        />
      }
      details={<CompanyCarBreakdown benefit={benefit} />}
      sources={[COMPANY_CAR_SOURCE]}
    >
      <FormChoiceField
        control={control}
        name="drive"
        label={t('tools.energy.type')}
        variant="segments"
        options={COMPANY_CAR_DRIVES.map((value) => ({ value, label: t(`tools.drives.${value}`) }))}
      />
      <FieldPair>
        <NumberField
          control={control}
          name="listPriceCents"
          label={t('tools.companyCar.listPrice')}
          hint={t('tools.companyCar.listPriceHint')}
          unit="€"
        />
        <NumberField
          control={control}
          name="commuteKm"
          label={t('tools.commuting.distance')}
          unit="km"
        />
      </FieldPair>
      {values.drive === 'plugInHybrid' && (
        <FieldPair>
          <NumberField
            control={control}
            name="co2GramsPerKm"
            label={t('tools.vehicleTax.fields.co2GramsPerKm')}
            unit="g/km"
          />
          <NumberField
            control={control}
            name="rangeKm"
            label={t('tools.companyCar.range')}
            unit="km"
          />
        </FieldPair>
      )}
      {values.drive !== 'combustion' && (
        <FormDateField
          control={control}
          name="acquiredOn"
          label={t('tools.companyCar.acquiredOn')}
        />
      )}
      <NumberField
        control={control}
        name="taxRatePercent"
        label={t('tools.companyCar.taxRate')}
        hint={t('tools.companyCar.taxRateHint')}
        unit="%"
      />
    </ToolScreen>
  );
}
