import { FormChoiceField } from '@/components/forms/form-choice-field';
import { FormSwitchRow } from '@/components/forms/form-switch-row';
import { FieldPair } from '@/components/tools/field-pair';
import { NumberField } from '@/components/tools/number-field';
import { ToolScreen } from '@/components/tools/tool-screen';
import { ItalyBreakdown } from '@/components/tools/travel/italy-breakdown';
import { ItalyCard } from '@/components/tools/travel/italy-card';
import { useLocale } from '@/lib/i18n/use-locale';
import { createItalySchema } from '@/lib/tools/travel/forms';
import {
  calculateItalianToll,
  ITALIAN_CLASSES,
  ITALIAN_OPERATORS,
  ITALIAN_ROUTES,
} from '@/lib/tools/travel/italy';
import { useToolForm } from '@/lib/tools/use-tool-form';

const MODES = ['distance', 'route'] as const;

export default function ItalyTollsScreen() {
  const locale = useLocale();
  const { t, formatMoney } = locale;
  const { control, values, input, isValid } = useToolForm(createItalySchema(locale), {
    mode: 'distance',
    operator: 'a22',
    vehicleClass: 'a',
    distanceKm: { mountain: '200', plain: '100' },
    routeIndex: 0,
    isRoundTrip: false,
  });
  const toll = calculateItalianToll(input);
  const selectProps = { control, variant: 'select' } as const;
  const kmProps = { control, unit: 'km' };

  return (
    <ToolScreen
      toolId="italy-tolls"
      isValid={isValid}
      result={{ label: t('tools.italy.result'), value: formatMoney(toll.totalCents) }}
      drawing={<ItalyCard journey={input} />}
      details={<ItalyBreakdown toll={toll} mode={input.mode} />}
      sources={[toll.source]}
    >
      <FormChoiceField
        control={control}
        name="mode"
        label={t('tools.italy.mode')}
        variant="segments"
        options={MODES.map((value) => ({ value, label: t(`tools.italy.${value}.label`) }))}
      />
      {values.mode === 'route' && (
        <FormChoiceField
          {...selectProps}
          name="routeIndex"
          label={t('tools.italy.route.label')}
          options={ITALIAN_ROUTES.map(({ name }, index) => ({ value: index, label: name }))}
        />
      )}
      {values.mode === 'distance' && (
        <>
          <FormChoiceField
            {...selectProps}
            name="operator"
            label={t('tools.italy.operator')}
            hint={values.operator === 'a22' ? t('tools.italy.a22Hint') : undefined}
            options={ITALIAN_OPERATORS.map((value) => ({
              value,
              label: t(`tools.italy.operators.${value}`),
            }))}
          />
          <FieldPair>
            <NumberField
              {...kmProps}
              name="distanceKm.mountain"
              label={t('tools.italy.mountain')}
            />
            <NumberField {...kmProps} name="distanceKm.plain" label={t('tools.italy.plain')} />
          </FieldPair>
          <FormChoiceField
            {...selectProps}
            name="vehicleClass"
            label={t('tools.italy.vehicleClass')}
            options={ITALIAN_CLASSES.map((value) => ({
              value,
              label: t(`tools.italy.classes.${value}`),
            }))}
          />
        </>
      )}
      <FormSwitchRow control={control} name="isRoundTrip" label={t('tools.roundTrip')} />
    </ToolScreen>
  );
}
