import { getToday } from '@/lib/dates/calendar-date';
import { useLocale } from '@/lib/i18n/use-locale';
import { listRateCaveats } from '@/lib/tools/rate-source';
import { type AustrianTolls, SECTION_SOURCE } from '@/lib/tools/travel/austria';

import { Breakdown } from '../breakdown';
import { BreakdownRow } from '../breakdown-row';

export function AustriaBreakdown({ tolls }: { tolls: AustrianTolls }) {
  const locale = useLocale();
  const { t, formatMoney } = locale;
  const today = getToday();
  const sectionCaveats = listRateCaveats([SECTION_SOURCE], today, locale);
  const hasWaitingPeriod = tolls.vignettes.some(
    ({ type }) => type === 'months2' || type === 'year',
  );

  return (
    <Breakdown notes={[hasWaitingPeriod && t('tools.austria.onlineNote'), t('tools.austria.note')]}>
      {tolls.vignettes.map(({ type, firstDay, cents, source }) => (
        <BreakdownRow
          key={firstDay}
          label={t(`tools.austria.vignettes.${type}`)}
          detail={listRateCaveats([source], today, locale).join(' · ')}
          value={formatMoney(cents)}
        />
      ))}
      {tolls.sections.map(({ section, passageCount, passageCents, cents }) => (
        <BreakdownRow
          key={section}
          label={t(`tools.austria.sections.${section}`)}
          detail={[`${passageCount} × ${formatMoney(passageCents)}`, ...sectionCaveats].join(' · ')}
          value={formatMoney(cents)}
        />
      ))}
      <BreakdownRow label={t('tools.total')} value={formatMoney(tolls.totalCents)} isTotal />
    </Breakdown>
  );
}
