import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';

import { type CalendarDate, toCalendarDate } from '@/lib/dates/calendar-date';
import type { Locale } from '@/lib/i18n/locale';

import { findBand } from '../bands';
import { type RateSource, STATUTES_CHECKED_ON } from '../rate-source';

export const TYRE_CODE_SOURCES: RateSource[] = [
  { basisKey: 'tools.tyreCodes.indexBasis' },
  { basisKey: 'tools.tyreCodes.legalBasis', checkedOn: STATUTES_CHECKED_ON },
];

const MAX_SPEEDS_KMH: Record<string, number> = {
  L: 120,
  M: 130,
  N: 140,
  P: 150,
  Q: 160,
  R: 170,
  S: 180,
  T: 190,
  U: 200,
  H: 210,
  V: 240,
  W: 270,
  Y: 300,
};

const FIRST_LOAD_INDEX = 70;
const MAX_LOADS_KG = [
  335, 345, 355, 365, 375, 387, 400, 412, 425, 437, 450, 462, 475, 487, 500, 515, 530, 545, 560,
  580, 600, 615, 630, 650, 670, 690, 710, 730, 750, 775, 800, 825, 850, 875, 900, 925, 950, 975,
  1000, 1030, 1060, 1090, 1120, 1150, 1180, 1215, 1250, 1285, 1320, 1360, 1400, 1450, 1500, 1550,
  1600, 1650, 1700, 1750, 1800, 1850,
];

/** By age in full years. This is advice; the law sets no age limit for car tyres. */
const TYRE_AGE_BANDS = [
  { upTo: 5, verdict: 'fine' },
  { upTo: 7, verdict: 'check' },
  { upTo: Infinity, verdict: 'replace' },
] as const;

const LAST_THREE_DIGIT_DATE = '1999-12-31';

interface DotCode {
  digits: string;
  week: number;
  /** Null for a three-digit code, which does not name the decade. */
  year: number | null;
  /** Exact to a week, or the latest possible day of a three-digit code. */
  producedOn: CalendarDate;
}

/** Reads the date at the end of a DOT code. */
export function parseDotCode(text: string): DotCode | null {
  const digits = /(?:^|\D)(\d{2}[ /]?\d{1,2})$/.exec(text.trim())?.[1]?.replace(/\D/, '');
  if (digits === undefined) return null;
  const week = Number(digits.slice(0, 2));
  if (week < 1 || week > 53) return null;
  if (digits.length === 3) return { digits, week, year: null, producedOn: LAST_THREE_DIGIT_DATE };
  const year = 2000 + Number(digits.slice(2));
  return { digits, week, year, producedOn: toCalendarDate(new Date(year, 0, 1 + (week - 1) * 7)) };
}

/** Reads "91V". Of a van tyre's "109/107T", the first load index is that of a single wheel. */
export function parseServiceDescription(text: string) {
  const match = /^(\d{2,3})(?:\/\d{2,3})?([A-Z])(?:XL)?$/.exec(
    text.replace(/\s/g, '').toUpperCase(),
  );
  if (!match) return null;
  const [, loadIndex = '', speedIndex = ''] = match;
  const maxLoadKg = MAX_LOADS_KG[Number(loadIndex) - FIRST_LOAD_INDEX];
  const maxSpeedKmh = MAX_SPEEDS_KMH[speedIndex];
  if (maxLoadKg === undefined || maxSpeedKmh === undefined) return null;
  return { loadIndex, speedIndex, maxLoadKg, maxSpeedKmh };
}

export function assessTyreAge({ producedOn }: DotCode, today: CalendarDate) {
  const monthCount = differenceInMonths(parseISO(today), parseISO(producedOn));
  const yearCount = Math.floor(monthCount / 12);
  return { monthCount, verdict: findBand(TYRE_AGE_BANDS, yearCount).verdict };
}

export function formatTyreAge(monthCount: number, { t }: Locale): string {
  if (monthCount < 24) return t('tools.months', { count: monthCount });
  return t('tools.years', { count: Math.floor(monthCount / 12) });
}
