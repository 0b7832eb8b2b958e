import { type Href, router } from 'expo-router';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Leaf from 'lucide-react-native/icons/leaf';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Ticket from 'lucide-react-native/icons/ticket';
import Wine from 'lucide-react-native/icons/wine';

import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatQuantity } from '@/lib/tools/format';
import { type CountryCode, getCountryRules } from '@/lib/tools/travel/countries';

const TOLL_CALCULATORS: Partial<Record<CountryCode, Href>> = {
  at: '/tools/austria-tolls',
  ch: '/tools/swiss-tolls',
  it: '/tools/italy-tolls',
};

export function CountryRuleList({ country }: { country: CountryCode }) {
  const locale = useLocale();
  const { t } = locale;
  const { alcohol, noviceAlcohol } = getCountryRules(country);
  const tollCalculator = TOLL_CALCULATORS[country];
  const limit = formatQuantity(locale, alcohol, '‰', 1);
  const alcoholLimits =
    noviceAlcohol === undefined
      ? t('tools.travelCheck.alcoholLimit', { limit })
      : t('tools.travelCheck.alcoholLimits', {
          limit,
          noviceLimit: formatQuantity(locale, noviceAlcohol, '‰', 1),
        });

  return (
    <List>
      <ListRow
        icon={Ticket}
        title={t('tools.travelCheck.toll')}
        subtitle={t(`tools.countries.${country}.toll`)}
        onPress={tollCalculator ? () => router.navigate(tollCalculator) : undefined}
      />
      <ListRow icon={Wine} title={t('tools.travelCheck.alcohol')} subtitle={alcoholLimits} />
      <ListRow
        icon={Leaf}
        title={t('tools.travelCheck.zones')}
        subtitle={t(`tools.countries.${country}.zones`)}
      />
      <ListRow
        icon={Snowflake}
        title={t('tools.travelCheck.winterTyres')}
        subtitle={t(`tools.countries.${country}.winterTyres`)}
      />
      <ListRow
        icon={BriefcaseMedical}
        title={t('tools.travelCheck.equipment')}
        subtitle={t('tools.travelCheck.equipmentAdvice')}
      />
    </List>
  );
}
