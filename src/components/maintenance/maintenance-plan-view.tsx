import { ArtworkCard } from '@/components/artwork/artwork-card';
import { EmptyState } from '@/components/ui/empty-state';
import { Section } from '@/components/ui/section';
import { Skeleton } from '@/components/ui/skeleton';
import { SplitLayout } from '@/components/ui/split-layout';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { useMaintenancePlan } from '@/lib/maintenance/use-maintenance';
import { useFirstSyncStatus } from '@/lib/sync/use-first-sync-status';
import { getVehicleArtwork } from '@/lib/vehicles/appearance';
import { canEditVehicle } from '@/lib/vehicles/permissions';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';
import { useIsWideTablet } from '@/theme/use-theme';

import { ItemList } from './item-list';
import { VisitDrawing } from './visit-drawing';
import { VisitSection } from './visit-section';

export function MaintenancePlanView({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useLocale();
  const { current, bookedVisits, proposedItems, laterItems, doneItems } =
    useMaintenancePlan(vehicle);
  const firstSyncStatus = useFirstSyncStatus();
  const isWide = useIsWideTablet();
  const artwork = getVehicleArtwork(vehicle);
  const listProps = { current, isEditable: canEditVehicle(vehicle) };
  const proposedVisits = proposedItems.length > 0 ? [{ items: proposedItems }] : [];
  const [nextVisit, ...laterVisits] = [...bookedVisits, ...proposedVisits];

  if (!nextVisit && doneItems.length === 0) {
    if (firstSyncStatus === 'pending') return <Skeleton heights={[200, 56, 56]} />;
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
      stacked={!isWide}
      primary={
        nextVisit ? (
          <VisitSection {...nextVisit} artwork={artwork} {...listProps} />
        ) : (
          <ArtworkCard artwork={artwork}>
            <Text role="heading" variant="title" tone="onArtwork">
              {t('maintenance.nothingDue.title')}
            </Text>
            <Text variant="label" tone="onArtwork">
              {t('maintenance.nothingDue.description')}
            </Text>
          </ArtworkCard>
        )
      }
      secondary={
        <>
          {laterVisits.map((visit, index) => (
            <VisitSection key={index} {...visit} {...listProps} />
          ))}
          {laterItems.length > 0 && (
            <Section title={t('maintenance.later')} gap="none">
              <ItemList items={laterItems} {...listProps} />
            </Section>
          )}
          <Section title={t('maintenance.steps.done')} gap="none">
            <ItemList items={doneItems} {...listProps} />
            {doneItems.length === 0 && (
              <Text variant="small" tone="muted">
                {t('maintenance.nothingDone')}
              </Text>
            )}
          </Section>
        </>
      }
    />
  );
}
