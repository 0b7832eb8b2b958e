import type { FleetOverview } from '@/lib/api/generated';
import { omitPurchases, sumAmounts } from '@/lib/diary/cost-summary';
import { formatCostPerKm } from '@/lib/fleet-reports/cost-per-km';
import { sumBy } from '@/lib/sum-by';
import { FleetLineup } from '~/components/artwork/fleet-lineup';
import { buildPageHref } from '~/lib/navigation';
import { useLocale } from '~/lib/preferences';

import { KeyFigure } from './key-figure';
import { RecallFigure } from './recall-figure';

export function KeyFigures({
  overview: { counts, costs, distances },
}: {
  overview: FleetOverview;
}) {
  const locale = useLocale();
  const { t, formatMileage, formatNumber, formatRoundedMoney } = locale;
  const runningCostCents = sumAmounts(omitPurchases(costs));
  const distanceKm = sumBy(distances, (distance) => distance.distanceKm);
  const tripCount = sumBy(distances, (distance) => distance.tripCount);

  return (
    <div className="key-figures">
      <a href={buildPageHref('vehicles')} className="backdrop">
        <h2>{t('fleet.vehicleCount', { count: counts.vehicleCount })}</h2>
        <p>{t('dashboard.overview.memberCount', { count: counts.memberCount })}</p>
        <FleetLineup />
      </a>
      <KeyFigure
        href={buildPageHref('costs')}
        icon="wallet"
        label={t('dashboard.costs.title')}
        value={formatRoundedMoney(sumAmounts(costs))}
        detail={formatCostPerKm({ runningCostCents, distanceKm }, locale)}
      />
      <KeyFigure
        href={buildPageHref('trips')}
        icon="route"
        label={t('trips.fields.distance')}
        value={formatMileage(distanceKm)}
        detail={t('trips.count', { count: tripCount, countText: formatNumber(tripCount) })}
      />
      <KeyFigure
        href={buildPageHref('damages')}
        icon="triangle-alert"
        label={t('dashboard.overview.openDamages')}
        value={formatNumber(counts.openDamageCount)}
        detail={
          counts.openDamageCostCents > 0
            ? `${t('damages.totalCost')} ${formatRoundedMoney(counts.openDamageCostCents)}`
            : null
        }
        needsAttention={counts.openDamageCount > 0}
      />
      <RecallFigure counts={counts} />
    </div>
  );
}
