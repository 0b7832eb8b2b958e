import { router } from 'expo-router';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import { useWindowDimensions } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Column } from '@/components/ui/column';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { DiaryEntry } from '@/lib/database/schema/diary';
import { CATEGORY_ICONS } from '@/lib/diary/category-icons';
import { formatCategory, formatEntryText, formatFuelQuantity } from '@/lib/diary/format-entry';
import { useLocale } from '@/lib/i18n/use-locale';

/** In a narrower window the details would wrap, so only the icon shows the category. */
const MIN_WIDTH_FOR_CATEGORY = 375;

interface EntryRowProps {
  entry: DiaryEntry;
  /** Per 100 km, since the previous full fill-up. */
  consumption?: number;
}

export function EntryRow({ entry, consumption }: EntryRowProps) {
  const locale = useLocale();
  const { t, formatDate, formatMileage, formatMoney } = locale;
  const { id, fuelUnit, mileageKm, syncState } = entry;
  const category = formatCategory(entry, locale);
  const [firstLine] = formatEntryText(entry, locale).split('\n');
  const { width, fontScale } = useWindowDimensions();
  const isCategoryShown = width >= MIN_WIDTH_FOR_CATEGORY * fontScale;
  const details = [
    isCategoryShown && firstLine && category,
    formatDate(entry.date, 'dayMonth'),
    mileageKm !== null && formatMileage(mileageKm),
  ];

  return (
    <ListRow
      icon={fuelUnit === 'kwh' ? PlugZap : CATEGORY_ICONS[entry.category]}
      title={firstLine || category}
      titleAccessory={
        entry.unassignedAt !== null && <Badge status="warning" label={t('fleet.late.badge')} />
      }
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => router.navigate({ pathname: '/diary/[entryId]', params: { entryId: id } })}
      trailing={
        <Column align="flex-end">
          <Text variant="bodyStrong">{formatMoney(entry.amountCents)}</Text>
          {consumption !== undefined && fuelUnit && (
            <Text variant="caption" tone="muted">
              {`${formatFuelQuantity(consumption, fuelUnit, locale)}/${formatMileage(100)}`}
            </Text>
          )}
          {syncState !== 'synced' && (
            <Text variant="caption" tone={syncState === 'conflict' ? 'warning' : 'muted'}>
              {t(`diary.syncStates.${syncState}`)}
            </Text>
          )}
        </Column>
      }
    />
  );
}
