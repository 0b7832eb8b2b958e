import { useState } from 'react';

import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { ShowMoreButton } from '@/components/ui/show-more-button';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { sumDistances, type TotalGroup, TRIP_PURPOSES, type TripTotal } from '@/lib/trips/totals';

import { PurposeBar } from './purpose-bar';

// The list is not virtualized.
const PAGE_SIZE = 24;

export function TotalGroups({ groups }: { groups: TotalGroup[] }) {
  const { t, formatMileage } = useLocale();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const maxKm = Math.max(...groups.map(({ totals }) => sumDistances(totals)));
  const formatPurposes = (totals: TripTotal[]) =>
    TRIP_PURPOSES.filter((purpose) => sumDistances(totals, purpose) > 0)
      .map(
        (purpose) =>
          `${t(`trips.purposes.${purpose}`)}\u00a0${formatMileage(sumDistances(totals, purpose))}`,
      )
      .join(' · ');
  return (
    <Column gap="lg">
      {groups.slice(0, visibleCount).map(({ label, totals }, index) => (
        <Column key={index} gap="xs" accessible>
          <Row>
            <Text variant="bodyMedium" grow>
              {label}
            </Text>
            <Text variant="bodyStrong">{formatMileage(sumDistances(totals))}</Text>
          </Row>
          <PurposeBar totals={totals} maxKm={maxKm} />
          <Text variant="caption" tone="muted">
            {formatPurposes(totals)}
          </Text>
        </Column>
      ))}
      {groups.length > visibleCount && (
        <ShowMoreButton onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </Column>
  );
}
