import { CATEGORY_GROUPS } from '@/lib/diary/categories';
import { type CategoryCost, sumAmounts, sumByCategory } from '@/lib/diary/cost-summary';
import { Panel } from '~/components/ui/panel';
import { useLocale } from '~/lib/preferences';

export function CategoryPanel({ costs }: { costs: CategoryCost[] }) {
  const { t, formatMoney } = useLocale();
  const categoryCosts = sumByCategory(costs);
  const spentCents = sumAmounts(categoryCosts.filter((cost) => cost.amountCents > 0));

  return (
    <Panel
      title={t('fleetReports.costs.byCategory')}
      accessory={<span className="figure">{formatMoney(sumAmounts(costs))}</span>}
    >
      <ul className="share-list">
        {categoryCosts.map(({ category, amountCents }) => {
          const percent = amountCents > 0 ? Math.round((100 * amountCents) / spentCents) : 0;
          return (
            <li key={category}>
              <div className="row">
                <strong>{t(`diary.categories.${category}`)}</strong>
                <small className="grow">{t('diary.history.share', { percent })}</small>
                {formatMoney(amountCents)}
              </div>
              <div className="share-track">
                <div data-series={CATEGORY_GROUPS[category]} style={{ width: `${percent}%` }} />
              </div>
            </li>
          );
        })}
      </ul>
    </Panel>
  );
}
