import { FormChoiceField } from '@/components/forms/form-choice-field';
import { FormSwitchRow } from '@/components/forms/form-switch-row';
import { SplitBar } from '@/components/tools/charts/split-bar';
import { FieldPair } from '@/components/tools/field-pair';
import { GaragePrefill } from '@/components/tools/garage-prefill';
import { TaxedVehicleFields } from '@/components/tools/taxes/taxed-vehicle-fields';
import { VehicleTaxBreakdown } from '@/components/tools/taxes/vehicle-tax-breakdown';
import { ToolScreen } from '@/components/tools/tool-screen';
import { getToday } from '@/lib/dates/calendar-date';
import { useLocale } from '@/lib/i18n/use-locale';
import { buildMonthOptions } from '@/lib/tools/format';
import { prefillVehicleTax } from '@/lib/tools/prefill';
import { calculateVehicleTax } from '@/lib/tools/taxes/vehicle-tax';
import {
  createVehicleTaxSchema,
  VEHICLE_KINDS,
  VEHICLE_TAX_DEFAULTS,
} from '@/lib/tools/taxes/vehicle-tax-form';
import { VEHICLE_TAX_SOURCE } from '@/lib/tools/taxes/vehicle-tax-rates';
import { useToolForm } from '@/lib/tools/use-tool-form';

export default function VehicleTaxScreen() {
  const locale = useLocale();
  const { t, formatMoney, formatRoundedMoney } = locale;
  const { control, values, input, isValid, updateValues } = useToolForm(
    createVehicleTaxSchema(locale),
    VEHICLE_TAX_DEFAULTS,
  );
  const tax = calculateVehicleTax(input.vehicle, input.season, getToday());
  const monthProps = { control, variant: 'select', options: buildMonthOptions(locale) } as const;

  return (
    <ToolScreen
      toolId="vehicle-tax"
      isValid={isValid}
      result={{ label: t('tools.vehicleTax.result'), value: formatRoundedMoney(tax.payableCents) }}
      figures={[{ label: t('tools.perMonth'), value: formatMoney(tax.payableCents / 12) }]}
      drawing={
        tax.parts.some((part) => part.kind === 'co2') && (
          <SplitBar
            parts={tax.parts.map(({ kind, cents }) => ({
              label: t(`tools.vehicleTax.parts.${kind}`),
              value: cents,
            }))}
          />
        )
      }
      details={<VehicleTaxBreakdown vehicle={input.vehicle} tax={tax} />}
      sources={[VEHICLE_TAX_SOURCE]}
    >
      <GaragePrefill buildPrefill={prefillVehicleTax} onPrefill={updateValues} />
      <FormChoiceField
        control={control}
        name="vehicle.kind"
        label={t('tools.vehicleTax.kind')}
        variant="select"
        options={VEHICLE_KINDS.map((value) => ({
          value,
          label: t(`tools.vehicleTax.kinds.${value}.label`),
          description: t(`tools.vehicleTax.kinds.${value}.description`),
        }))}
      />
      <TaxedVehicleFields control={control} vehicle={values.vehicle} />
      <FormSwitchRow
        control={control}
        name="season.isEnabled"
        label={t('tools.vehicleTax.season')}
      />
      {values.season.isEnabled && (
        <FieldPair>
          <FormChoiceField
            {...monthProps}
            name="season.firstMonth"
            label={t('tools.vehicleTax.firstMonth')}
          />
          <FormChoiceField
            {...monthProps}
            name="season.lastMonth"
            label={t('tools.vehicleTax.lastMonth')}
          />
        </FieldPair>
      )}
    </ToolScreen>
  );
}
