import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { KeyFigure } from '@/components/ui/key-figure';
import { Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { WorkshopVisit } from '@/lib/database/schema/maintenance';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatDeadline } from '@/lib/maintenance/format-due';

import { ItemList, type ItemListProps } from './item-list';
import { VisitProgress } from './visit-progress';

interface VisitCardProps extends ItemListProps {
  /** Undefined for the proposed visit. */
  visit?: WorkshopVisit;
}

/** Takes the visit's items with the most urgent first. */
export function VisitCard({ visit, items, current, isEditable }: VisitCardProps) {
  const locale = useLocale();
  const { t, formatDate } = locale;
  const [mostUrgentItem] = items;
  if (!mostUrgentItem) return null;

  const step = visit ? 'booked' : 'proposed';
  const title = t(`maintenance.${step}.title`);
  const params = { vehicleId: mostUrgentItem.vehicleId, visitId: visit?.id };
  return (
    <Column role="region" aria-label={title}>
      <Panel gap="md">
        <Column>
          <KeyFigure
            size="large"
            label={title}
            value={
              visit
                ? formatDate(visit.plannedDate)
                : formatDeadline(mostUrgentItem, current, locale)
            }
          />
          {!!visit?.workshopName && <Text>{visit.workshopName}</Text>}
        </Column>
        <VisitProgress currentStep={step} />
        <ItemList items={items} current={current} isEditable={isEditable} />
        {isEditable && (
          <Row align="stretch">
            <Button
              label={t(`maintenance.${step}.book`)}
              variant="secondary"
              compact
              grow
              onPress={() => router.push({ pathname: '/maintenance/booking', params })}
            />
            <Button
              label={t(`maintenance.${step}.finish`)}
              variant="secondary"
              compact
              grow
              onPress={() => router.push({ pathname: '/maintenance/completion', params })}
            />
          </Row>
        )}
      </Panel>
    </Column>
  );
}
