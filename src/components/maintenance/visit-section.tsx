import { router } from 'expo-router';

import { ArtworkCard } from '@/components/artwork/artwork-card';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { KeyFigure } from '@/components/ui/key-figure';
import { Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { WorkshopVisit } from '@/lib/database/schema/maintenance';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatDeadline } from '@/lib/maintenance/format-due';
import type { VehicleArtwork } from '@/lib/vehicles/appearance';

import { ItemList, type ItemListProps } from './item-list';
import { VisitProgress } from './visit-progress';

interface VisitSectionProps extends ItemListProps {
  /** Undefined for the proposed visit. */
  visit?: WorkshopVisit;
  /** Highlights the next visit. */
  artwork?: VehicleArtwork;
}

/** Takes the visit's items with the most urgent first. */
export function VisitSection({ visit, artwork, items, current, isEditable }: VisitSectionProps) {
  const locale = useLocale();
  const { t, formatDate } = locale;
  const [mostUrgentItem] = items;
  if (!mostUrgentItem) return null;

  const step = visit ? 'booked' : 'proposed';
  const title = t(`maintenance.${step}.title`);
  const params = { vehicleId: mostUrgentItem.vehicleId, visitId: visit?.id };
  const tone = artwork ? 'onArtwork' : 'default';
  const header = (
    <Column>
      <KeyFigure
        size={artwork ? 'large' : 'medium'}
        tone={tone}
        label={title}
        value={
          visit ? formatDate(visit.plannedDate) : formatDeadline(mostUrgentItem, current, locale)
        }
      />
      {!!visit?.workshopName && (
        <Text variant="bodyStrong" tone={tone}>
          {visit.workshopName}
        </Text>
      )}
    </Column>
  );

  return (
    <Column role="region" aria-label={title} gap="xs">
      <Column gap="md">
        {artwork ? <ArtworkCard artwork={artwork}>{header}</ArtworkCard> : <Panel>{header}</Panel>}
        {artwork && <VisitProgress currentStep={step} />}
      </Column>
      <ItemList items={items} current={current} isEditable={isEditable} />
      {isEditable && (
        <Row align="stretch">
          <Button
            label={t(`maintenance.${step}.book`)}
            variant="secondary"
            compact
            grow
            onPress={() => router.navigate({ pathname: '/maintenance/booking', params })}
          />
          <Button
            label={t(`maintenance.${step}.finish`)}
            variant="secondary"
            compact
            grow
            onPress={() => router.navigate({ pathname: '/maintenance/completion', params })}
          />
        </Row>
      )}
    </Column>
  );
}
