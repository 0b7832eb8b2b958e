import { FormSwitchRow } from '@/components/forms/form-switch-row';
import { Breakdown } from '@/components/tools/breakdown';
import { BreakdownRow } from '@/components/tools/breakdown-row';
import { JourneyCard } from '@/components/tools/journey-card';
import { ToolScreen } from '@/components/tools/tool-screen';
import { JourneyFields } from '@/components/tools/travel/journey-fields';
import { List } from '@/components/ui/list';
import { getToday } from '@/lib/dates/calendar-date';
import { useLocale } from '@/lib/i18n/use-locale';
import { listRateCaveats } from '@/lib/tools/rate-source';
import { buildJourneyDefaults, createSwitzerlandSchema } from '@/lib/tools/travel/forms';
import { formatVignettePeriod } from '@/lib/tools/travel/journey';
import {
  calculateSwissTolls,
  SWISS_VIGNETTE_CENTS,
  TUNNEL_SOURCE,
} from '@/lib/tools/travel/switzerland';
import { useToolForm } from '@/lib/tools/use-tool-form';

export default function SwissTollsScreen() {
  const locale = useLocale();
  const { t } = locale;
  const today = getToday();
  const { control, input, isValid } = useToolForm(createSwitzerlandSchema(locale), {
    ...buildJourneyDefaults(today),
    hasTrailer: false,
    usesTunnel: false,
  });
  const tolls = calculateSwissTolls(input);
  const formatFrancs = (cents: number) => locale.formatRoundedMoney(cents, 'CHF');

  return (
    <ToolScreen
      toolId="swiss-tolls"
      isValid={isValid}
      result={{ label: t('tools.journey.result'), value: formatFrancs(tolls.totalCents) }}
      drawing={
        <JourneyCard
          country="ch"
          caption={t(`tools.switzerland.${input.hasTrailer ? 'requiredTwice' : 'required'}`)}
          items={tolls.vignettes.map((vignette) => ({
            title: t('tools.switzerland.vignette', { year: vignette.year }),
            description: formatVignettePeriod(vignette, locale),
          }))}
        />
      }
      details={
        <Breakdown notes={[t('tools.switzerland.note')]}>
          <BreakdownRow
            label={t('tools.switzerland.vignettes', { count: tolls.vignetteCount })}
            detail={`${tolls.vignetteCount} × ${formatFrancs(SWISS_VIGNETTE_CENTS)}`}
            value={formatFrancs(tolls.vignetteCents)}
          />
          {input.usesTunnel && (
            <BreakdownRow
              label={t('tools.switzerland.tunnel')}
              detail={listRateCaveats([TUNNEL_SOURCE], today, locale).join(' · ')}
              value={formatFrancs(tolls.tunnelCents)}
            />
          )}
          <BreakdownRow label={t('tools.total')} value={formatFrancs(tolls.totalCents)} isTotal />
        </Breakdown>
      }
      sources={tolls.sources}
      usageDate={tolls.vignettes.at(-1)?.lastDay}
    >
      <JourneyFields control={control} />
      <List>
        <FormSwitchRow control={control} name="hasTrailer" label={t('tools.switzerland.trailer')} />
        <FormSwitchRow
          control={control}
          name="usesTunnel"
          label={t('tools.switzerland.tunnel')}
          description={t('tools.switzerland.tunnelDescription')}
        />
      </List>
    </ToolScreen>
  );
}
