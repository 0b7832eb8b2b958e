import { useState } from 'react';

import { JourneyCard } from '@/components/tools/journey-card';
import { RateSourceList } from '@/components/tools/rate-source-list';
import { CountryRuleList } from '@/components/tools/travel/country-rule-list';
import { SpeedLimits } from '@/components/tools/travel/speed-limits';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SelectField } from '@/components/ui/select-field';
import { SplitLayout } from '@/components/ui/split-layout';
import { useLocale } from '@/lib/i18n/use-locale';
import { COUNTRY_CODES, type CountryCode, TRAVEL_RULE_SOURCES } from '@/lib/tools/travel/countries';

export default function TravelCheckScreen() {
  const { t, language } = useLocale();
  const [country, setCountry] = useState<CountryCode>('at');
  const options = COUNTRY_CODES.map((value) => ({
    value,
    label: t(`tools.countries.${value}.name`),
  })).sort((first, second) => first.label.localeCompare(second.label, language));

  return (
    <Screen title={t('tools.catalog.travel-check.title')} width="wide">
      <SplitLayout
        primary={
          <>
            <JourneyCard
              country={country}
              caption={t('tools.travelCheck.caption')}
              items={[{ title: t(`tools.countries.${country}.name`) }]}
            />
            <SelectField<CountryCode>
              label={t('tools.travelCheck.country')}
              options={options}
              value={country}
              onChange={setCountry}
            />
            <SpeedLimits country={country} />
          </>
        }
        secondary={
          <>
            <CountryRuleList country={country} />
            <Notice status="warning" message={t('tools.travelCheck.caveat')} />
            <RateSourceList sources={TRAVEL_RULE_SOURCES} />
          </>
        }
      />
    </Screen>
  );
}
