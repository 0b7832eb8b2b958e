import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { Locale } from '@/lib/i18n/locale';

import { isDistanceGraded } from './following-distance';
import { countOverdueMonths, isCrime, type Offence } from './offences';
import type { Penalty } from './penalty';
import { formatQuantity } from '../format';

export function summarizePenalty(penalty: Penalty, { t, formatMoney }: Locale) {
  const { fineCents, feeCents, totalCents, points, banMonths } = penalty;
  const kind = feeCents > 0 ? 'fineWithFees' : 'warning';
  return {
    result: {
      label: t(`tools.penalty.${fineCents === 0 ? 'none' : kind}`),
      value: formatMoney(totalCents),
    },
    figures: [
      { label: t('tools.penalty.points'), value: String(points) },
      {
        label: t('tools.penalty.ban'),
        value: t(`tools.penalty.${banMonths === 0 ? 'noBan' : 'banMonths'}`, { banMonths }),
      },
    ],
  };
}

export function summarizeOffence(offence: Offence, penalty: Penalty, locale: Locale) {
  const { t } = locale;
  const { result, figures } = summarizePenalty(penalty, locale);
  if (isCrime(offence)) {
    const crime = { label: t('tools.offences.courtDecides'), value: t('tools.offences.crime') };
    return { result: { ...crime, tone: 'danger' as const }, figures: figures.slice(0, 1) };
  }
  if (offence.kind === 'distance' && penalty.fineCents > 0 && !isDistanceGraded(offence)) {
    return { result: { ...result, label: t('tools.offences.ifTooClose') }, figures };
  }
  return { result, figures };
}

/** Returns the derived value on which the fine depends, or null if there is none. */
export function describeOffenceExtent(offence: Offence, today: CalendarDate, locale: Locale) {
  const { t } = locale;
  if (offence.kind === 'distance') {
    const value = formatQuantity(locale, offence.speedKmh / 2, 'm', 1);
    return { label: t('tools.offences.safeGap'), value };
  }
  if (offence.kind !== 'inspection') return null;
  const count = countOverdueMonths(offence, today);
  return { label: t('tools.offences.overdue'), value: t('tools.months', { count }) };
}
