import { useState } from 'react';

import { ChipGroup } from '@/components/ui/chip-group';
import type { Recall } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { RECALL_SOURCES } from '@/lib/recalls/campaign';

import { RecallList } from './recall-list';

const FILTERS = ['all', ...RECALL_SOURCES] as const;
const MIN_FILTERABLE_COUNT = 5;

interface FilteredRecallListProps {
  recalls: Recall[];
  vehicleId: string | undefined;
}

/** Offers a filter by market if the list is long and has campaigns of both sources. */
export function FilteredRecallList({ recalls, vehicleId }: FilteredRecallListProps) {
  const { t } = useLocale();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const sourceCount = new Set(recalls.map(({ source }) => source)).size;
  if (recalls.length < MIN_FILTERABLE_COUNT || sourceCount === 1) {
    return <RecallList recalls={recalls} vehicleId={vehicleId} />;
  }
  return (
    <>
      <ChipGroup
        label={t('recalls.filter.label')}
        options={FILTERS.map((value) => ({ value, label: t(`recalls.filter.${value}`) }))}
        value={filter}
        onChange={(value) => setFilter(value)}
      />
      <RecallList
        recalls={recalls.filter(({ source }) => filter === 'all' || source === filter)}
        vehicleId={vehicleId}
      />
    </>
  );
}
