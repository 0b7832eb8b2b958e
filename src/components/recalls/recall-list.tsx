import { useState } from 'react';

import { Column } from '@/components/ui/column';
import type { Recall } from '@/lib/api/generated';
import { sortByUrgency } from '@/lib/recalls/campaign';

import { RecallCard } from './recall-card';
import { RecallDetailDialog } from './recall-detail-dialog';

/** Campaign cards that open their details. */
export function RecallList({ recalls }: { recalls: Recall[] }) {
  const [selectedRecall, setSelectedRecall] = useState<Recall | null>(null);
  return (
    <Column gap="md">
      {sortByUrgency(recalls).map((recall) => (
        <RecallCard
          key={recall.campaignId}
          recall={recall}
          onPress={() => setSelectedRecall(recall)}
        />
      ))}
      {selectedRecall && (
        <RecallDetailDialog recall={selectedRecall} onClose={() => setSelectedRecall(null)} />
      )}
    </Column>
  );
}
