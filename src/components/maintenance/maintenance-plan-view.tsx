import { useState } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { ShowMoreButton } from '@/components/ui/show-more-button';
import { Skeleton } from '@/components/ui/skeleton';
import { SplitLayout } from '@/components/ui/split-layout';
import { useLocale } from '@/lib/i18n/use-locale';
import { useMaintenancePlan } from '@/lib/maintenance/use-maintenance';
import { useFirstSyncStatus } from '@/lib/sync/use-first-sync-status';
import { canEditVehicle } from '@/lib/vehicles/permissions';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { ItemList } from './item-list';
import { VisitCard } from './visit-card';
import { VisitDrawing } from './visit-drawing';

const DONE_PAGE_SIZE = 10;

export function MaintenancePlanView({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useLocale();
  const { current, bookedVisits, proposedItems, laterItems, doneItems } =
    useMaintenancePlan(vehicle);
  const [doneItemLimit, setDoneItemLimit] = useState(DONE_PAGE_SIZE);
  const firstSyncStatus = useFirstSyncStatus();
  const listProps = { current, isEditable: canEditVehicle(vehicle) };
  const isNothingDue = bookedVisits.length === 0 && proposedItems.length === 0;

  if (isNothingDue && doneItems.length === 0) {
    if (firstSyncStatus === 'pending') return <Skeleton heights={[320, 56, 56]} />;
    return (
      <EmptyState
        drawing={<VisitDrawing vehicle={vehicle} />}
        title={t('maintenance.empty.title')}
        description={t('maintenance.empty.description')}
      />
    );
  }
  return (
    <SplitLayout
      primary={
        <>
          {isNothingDue && <Notice status="success" message={t('maintenance.nothingDue')} />}
          {bookedVisits.map(({ visit, items }) => (
            <VisitCard key={visit.id} visit={visit} items={items} {...listProps} />
          ))}
          <VisitCard items={proposedItems} {...listProps} />
        </>
      }
      secondary={
        <>
          {laterItems.length > 0 && (
            <Section title={t('maintenance.later')} gap="none">
              <ItemList items={laterItems} {...listProps} />
            </Section>
          )}
          {doneItems.length > 0 && (
            <Section title={t('maintenance.steps.done')} gap="none">
              <ItemList items={doneItems.slice(0, doneItemLimit)} {...listProps} />
            </Section>
          )}
          {doneItems.length > doneItemLimit && (
            <ShowMoreButton onPress={() => setDoneItemLimit(doneItemLimit + DONE_PAGE_SIZE)} />
          )}
        </>
      }
    />
  );
}
