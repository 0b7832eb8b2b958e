import { type ListFrameProps, VirtualizedList } from '@/components/ui/virtualized-list';
import { useAuditResults } from '@/lib/audits/use-audits';

import { AuditResultRow } from './audit-result-row';

export function AuditResultList({ vehicleId, header }: ListFrameProps & { vehicleId?: string }) {
  const results = useAuditResults(vehicleId);
  return (
    <VirtualizedList
      items={results}
      renderRow={(result) => <AuditResultRow result={result} showsPlan />}
      header={header}
    />
  );
}
