import { useLocale } from '@/lib/i18n/use-locale';
import { formatQuantity } from '@/lib/tools/format';
import type { ItalianToll } from '@/lib/tools/travel/italy';

import { Breakdown } from '../breakdown';
import { BreakdownRow } from '../breakdown-row';

export function ItalyBreakdown({ toll, mode }: { toll: ItalianToll; mode: 'distance' | 'route' }) {
  const locale = useLocale();
  const { t, formatMoney, formatMileage } = locale;
  return (
    <Breakdown notes={[t(`tools.italy.${mode}.note`)]}>
      {toll.parts.map(({ terrain, km, centsPerKm, milliCents }) => (
        <BreakdownRow
          key={terrain}
          label={t(`tools.italy.${terrain}`)}
          detail={`${formatMileage(km)} × ${formatQuantity(locale, centsPerKm, 'ct', 3)}`}
          value={formatMoney(milliCents / 1000)}
        />
      ))}
      <BreakdownRow
        label={t('tools.oneWay')}
        detail={t(`tools.italy.${mode}.detail`)}
        value={formatMoney(toll.oneWayCents)}
        isTotal={toll.totalCents === toll.oneWayCents}
      />
      {toll.totalCents > toll.oneWayCents && (
        <BreakdownRow label={t('tools.roundTrip')} value={formatMoney(toll.totalCents)} isTotal />
      )}
    </Breakdown>
  );
}
