import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { type CountryCode, getCountryRules, ROAD_TYPES } from '@/lib/tools/travel/countries';

import { SpeedSign } from '../speed-sign';

export function SpeedLimits({ country }: { country: CountryCode }) {
  const { t } = useLocale();
  const rules = getCountryRules(country);
  return (
    <Section title={t('tools.travelCheck.speedLimits')}>
      <Row gap="xs" align="flex-start">
        {ROAD_TYPES.map((roadType) => {
          const limitKmh = rules[roadType];
          if (limitKmh === undefined) return null;
          return (
            <Column key={roadType} gap="xs" align="center" grow>
              <SpeedSign limitKmh={limitKmh} />
              <Text variant="caption" tone="muted" align="center">
                {t(`tools.travelCheck.roads.${roadType}`)}
              </Text>
            </Column>
          );
        })}
      </Row>
      <Text variant="small" tone="muted">
        {t(`tools.countries.${country}.speed`)}
      </Text>
    </Section>
  );
}
