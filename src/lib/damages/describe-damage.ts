import type { Damage } from '@/lib/database/schema/fleet';
import type { Locale } from '@/lib/i18n/locale';
import type { RecordDescription } from '@/lib/sync/record-description';

export function formatDamageStatus({ isRepaired }: Pick<Damage, 'isRepaired'>, { t }: Locale) {
  return t(isRepaired ? 'damages.statuses.repaired' : 'damages.statuses.open');
}

export function buildDamageFacts(
  damage: Pick<Damage, 'date' | 'area' | 'isRepaired' | 'costCents'>,
  locale: Locale,
) {
  const { t, formatDate, formatMoney } = locale;
  const { costCents } = damage;
  return [
    { label: t('damages.fields.date'), value: formatDate(damage.date) },
    { label: t('damages.fields.area'), value: t(`damages.areas.${damage.area}`) },
    { label: t('damages.fields.status'), value: formatDamageStatus(damage, locale) },
    { label: t('damages.fields.cost'), value: costCents === null ? null : formatMoney(costCents) },
  ];
}

export function describeDamage(damage: Damage, locale: Locale): RecordDescription {
  const { t, formatDate, formatNumber } = locale;
  return {
    title: `${t(`damages.areas.${damage.area}`)} · ${formatDate(damage.date)}`,
    fields: [
      ...buildDamageFacts(damage, locale),
      { label: t('damages.fields.description'), value: damage.description },
      { label: t('damages.fields.photos'), value: formatNumber(damage.photoIds.length) },
    ],
  };
}
