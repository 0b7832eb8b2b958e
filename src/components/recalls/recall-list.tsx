import { useState } from 'react';

import { Column } from '@/components/ui/column';
import { ShowMoreButton } from '@/components/ui/show-more-button';
import type { Recall } from '@/lib/api/generated';
import { sortRecallsByUrgency } from '@/lib/recalls/campaign';
import { useOpenRecalls } from '@/lib/recalls/repairs';
import { canEditVehicle } from '@/lib/vehicles/permissions';
import { useVehicle } from '@/lib/vehicles/use-vehicles';

import { RecallCard } from './recall-card';
import { RecallDetailDialog } from './recall-detail-dialog';
import { RepairMarkButton } from './repair-mark-button';

const PAGE_SIZE = 10;

interface RecallListProps {
  recalls: Recall[];
  /** Enables the vehicle's repair marks. */
  vehicleId?: string;
}

/** Campaign cards that open their details; urgent campaigns come first and repaired ones last. */
export function RecallList({ recalls, vehicleId }: RecallListProps) {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const vehicle = useVehicle(vehicleId);
  const openRecalls = useOpenRecalls(recalls, vehicleId);
  const repairedRecalls = recalls.filter((recall) => !openRecalls.includes(recall));
  const sortedRecalls = [...sortRecallsByUrgency(openRecalls), ...repairedRecalls];
  const selectedRecall = recalls.find((recall) => recall.campaignId === selectedId);
  const closeDetail = () => setSelectedId(null);
  return (
    <Column gap="md">
      {sortedRecalls.slice(0, visibleCount).map((recall) => (
        <RecallCard
          key={recall.campaignId}
          recall={recall}
          isRepaired={repairedRecalls.includes(recall)}
          onPress={() => setSelectedId(recall.campaignId)}
        />
      ))}
      {recalls.length > visibleCount && (
        <ShowMoreButton onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
      {selectedRecall && (
        <RecallDetailDialog
          recall={selectedRecall}
          isRepaired={repairedRecalls.includes(selectedRecall)}
          onClose={closeDetail}
          footer={
            vehicle &&
            canEditVehicle(vehicle) && (
              <RepairMarkButton
                vehicleId={vehicle.id}
                campaignId={selectedRecall.campaignId}
                isRepaired={repairedRecalls.includes(selectedRecall)}
                onSaved={closeDetail}
              />
            )
          }
        />
      )}
    </Column>
  );
}
