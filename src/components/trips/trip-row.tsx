import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Column } from '@/components/ui/column';
import { IconPlate } from '@/components/ui/icon-plate';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useLocale } from '@/lib/i18n/use-locale';
import { getDistanceKm, getTripTitle } from '@/lib/trips/describe-trip';
import { formatGap } from '@/lib/trips/format-revision';
import { buildHistory } from '@/lib/trips/history';
import { getUnassignedAt, isFlagged, type LogEntry } from '@/lib/trips/trip-log';
import { useHistoryContext } from '@/lib/trips/use-trips';
import { spacing } from '@/theme/spacing';

import { PURPOSE_ICONS } from './purpose-appearance';
import { RevisionNote } from './revision-note';

export function TripRow({ entry }: { entry: LogEntry }) {
  const locale = useLocale();
  const { t, formatDate, formatMileage, formatNumber } = locale;
  const context = useHistoryContext();
  const { trip, gapKm } = entry;
  const params = { vehicleId: trip.vehicleId, tripId: entry.id };
  return (
    <Touchable
      onPress={() => router.navigate({ pathname: '/fleet/trips/[tripId]', params })}
      style={styles.row}
    >
      <IconPlate icon={PURPOSE_ICONS[trip.purpose]} />
      <Column gap="xs" grow>
        <Row align="flex-start">
          <Text
            variant="bodyMedium"
            numberOfLines={2}
            grow
            style={trip.isCancellation && styles.cancelled}
          >
            {getTripTitle(trip, locale)}
          </Text>
          <Text variant="bodyStrong" style={trip.isCancellation && styles.cancelled}>
            {formatMileage(getDistanceKm(trip))}
          </Text>
        </Row>
        <Text variant="caption" tone="muted">
          {`${formatDate(trip.date, 'dayMonth')} · ${context.getName(trip.driverId)} · ${formatNumber(trip.startKm)}–\u2060${formatNumber(trip.endKm)}`}
        </Text>
        {isFlagged(entry) && (
          <Row gap="xs" wrap>
            {gapKm !== 0 && (
              <Badge status="warning" icon={TriangleAlert} label={formatGap(gapKm, locale).label} />
            )}
            {getUnassignedAt(entry) !== null && (
              <Badge status="warning" label={t('fleet.late.badge')} />
            )}
          </Row>
        )}
        {buildHistory(entry, context)
          .slice(1)
          .map((item) => (
            <RevisionNote key={item.id} item={item} compact />
          ))}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  cancelled: { textDecorationLine: 'line-through' },
});
