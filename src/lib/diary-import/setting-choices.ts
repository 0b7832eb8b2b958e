import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import type { DateOrder } from '@/lib/api/generated';
import { DIARY_CATEGORIES } from '@/lib/diary/categories';
import type { Locale } from '@/lib/i18n/locale';

import type { SettingName } from './settings';

const DATE_ORDERS = ['day_first', 'month_first'] as const;
const DAY_AND_MONTH_PATTERNS = { day_first: 'd M', month_first: 'M d' };
/** The first unit of each setting is the server's default. */
const UNITS = {
  distanceUnit: ['km', 'mile'],
  quantityUnit: ['litre', 'us_gallon', 'uk_gallon', 'kwh'],
  gallonSize: ['us_gallon', 'uk_gallon'],
} as const;

interface Choice {
  value: string | null;
  label: string;
  description?: string;
}

interface ChoiceContext {
  vehicleNames: string[];
  example?: string;
}

/** Spells out a date such as 03/04/2026 in the given order. */
function describeDate(text: string, order: DateOrder, { formatDate }: Locale): string | undefined {
  const [first, second, year] = text.match(/\d+/g) ?? [];
  const pattern = `${DAY_AND_MONTH_PATTERNS[order]} ${year?.length === 2 ? 'yy' : 'yyyy'}`;
  const date = parse(`${first} ${second} ${year}`, pattern, new Date());
  return isValid(date) ? formatDate(date.toISOString(), 'longDate') : undefined;
}

/** Formats a number such as 1.200 as it reads with the given decimal separator. */
function describeAmount(
  text: string,
  decimalSeparator: string,
  { formatMoney }: Locale,
): string | undefined {
  const digits = text.match(/\d+[.,]\d+/)?.[0];
  if (!digits) return undefined;
  const euros = Number(digits.replace(/[.,]/, digits.includes(decimalSeparator) ? '.' : ''));
  return formatMoney(euros * 100);
}

export function listChoices(
  name: SettingName,
  { vehicleNames, example = '' }: ChoiceContext,
  locale: Locale,
): Choice[] {
  const { t } = locale;
  switch (name) {
    case 'vehicleName':
      return [
        ...vehicleNames.map((value) => ({ value, label: value })),
        { value: '', label: t('diaryImport.settings.allVehicles') },
      ];
    case 'dateOrder':
      return DATE_ORDERS.map((value) => ({
        value,
        label: t(`diaryImport.settings.dateOrders.${value}`),
        description: describeDate(example, value, locale),
      }));
    case 'decimalSeparator':
      return [
        {
          value: ',',
          label: t('diaryImport.settings.decimalComma'),
          description: describeAmount(example, ',', locale),
        },
        {
          value: '.',
          label: t('diaryImport.settings.decimalPoint'),
          description: describeAmount(example, '.', locale),
        },
      ];
    case 'category':
      return [
        { value: null, label: t('diaryImport.settings.automaticCategory') },
        ...DIARY_CATEGORIES.map((value) => ({ value, label: t(`diary.categories.${value}`) })),
      ];
    default:
      return UNITS[name].map((value) => ({
        value,
        label: t(`diaryImport.settings.units.${value}`),
      }));
  }
}
