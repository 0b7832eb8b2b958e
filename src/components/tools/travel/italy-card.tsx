import { useLocale } from '@/lib/i18n/use-locale';
import { ITALIAN_ROUTES, type ItalianJourney } from '@/lib/tools/travel/italy';

import { JourneyCard } from '../journey-card';

export function ItalyCard({ journey }: { journey: ItalianJourney }) {
  const { t, formatMileage } = useLocale();
  const item =
    journey.mode === 'route'
      ? { title: ITALIAN_ROUTES[journey.routeIndex]!.name }
      : {
          title: formatMileage(journey.distanceKm.mountain + journey.distanceKm.plain),
          description: t(`tools.italy.operators.${journey.operator}`),
        };
  return <JourneyCard country="it" caption={t('tools.italy.caption')} items={[item]} />;
}
