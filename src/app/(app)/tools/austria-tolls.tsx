import { FormChoiceField } from '@/components/forms/form-choice-field';
import { FormSwitchRow } from '@/components/forms/form-switch-row';
import { JourneyCard } from '@/components/tools/journey-card';
import { ToolScreen } from '@/components/tools/tool-screen';
import { AustriaBreakdown } from '@/components/tools/travel/austria-breakdown';
import { JourneyFields } from '@/components/tools/travel/journey-fields';
import { TollSectionPicker } from '@/components/tools/travel/toll-section-picker';
import { getToday } from '@/lib/dates/calendar-date';
import { useLocale } from '@/lib/i18n/use-locale';
import {
  AUSTRIAN_VEHICLES,
  type AustrianSection,
  calculateAustrianTolls,
} from '@/lib/tools/travel/austria';
import { buildJourneyDefaults, createAustriaSchema } from '@/lib/tools/travel/forms';
import { formatVignettePeriod } from '@/lib/tools/travel/journey';
import { useToolForm } from '@/lib/tools/use-tool-form';

export default function AustriaTollsScreen() {
  const locale = useLocale();
  const { t, formatMoney } = locale;
  const { control, values, input, isValid, updateValues } = useToolForm(
    createAustriaSchema(locale),
    {
      ...buildJourneyDefaults(getToday()),
      vehicle: 'car',
      drivesDaily: false,
      sections: [] as AustrianSection[],
    },
  );
  const tolls = calculateAustrianTolls(input);

  return (
    <ToolScreen
      toolId="austria-tolls"
      isValid={isValid}
      result={{ label: t('tools.journey.result'), value: formatMoney(tolls.totalCents) }}
      drawing={
        <JourneyCard
          country="at"
          caption={t('tools.austria.cheapest')}
          items={tolls.vignettes.map((vignette) => ({
            title: t(`tools.austria.vignettes.${vignette.type}`),
            description: formatVignettePeriod(vignette, locale),
          }))}
        />
      }
      details={<AustriaBreakdown tolls={tolls} />}
      sources={tolls.sources}
      usageDate={input.returnDate ?? input.outboundDate}
    >
      <FormChoiceField
        control={control}
        name="vehicle"
        label={t('tools.vehicleTax.kind')}
        variant="segments"
        options={AUSTRIAN_VEHICLES.map((value) => ({
          value,
          label: t(`tools.austria.vehicles.${value}`),
        }))}
      />
      <JourneyFields control={control} />
      {values.returnDate !== null && (
        <FormSwitchRow
          control={control}
          name="drivesDaily"
          label={t('tools.austria.daily')}
          description={t('tools.austria.dailyDescription')}
        />
      )}
      <TollSectionPicker
        sections={values.sections}
        onChange={(sections) => updateValues({ sections })}
      />
    </ToolScreen>
  );
}
