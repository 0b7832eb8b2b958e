import type { AuditResultRow } from '@/lib/api/generated';
import { Dialog } from '~/components/ui/dialog';
import { FactList } from '~/components/ui/fact-list';
import { VehicleHeading } from '~/components/vehicles/vehicle-heading';
import { useLocale } from '~/lib/preferences';

import { ResultBadge } from './result-badge';

export function ResultDialog({ result, onClose }: { result: AuditResultRow; onClose(): void }) {
  const { t, formatDate } = useLocale();
  const facts = [
    { label: t('audits.complete.date'), value: formatDate(result.date) },
    { label: t('audits.complete.inspector'), value: result.inspector },
  ];
  return (
    <Dialog title={result.title} onClose={onClose}>
      <VehicleHeading vehicle={result.vehicle} />
      <FactList facts={facts} />
      {result.note && <p className="user-text">{result.note}</p>}
      <ul className="list">
        {result.items.map(({ label, isPassed }, index) => (
          <li key={index}>
            <span className="grow">{label}</span>
            <ResultBadge isPassed={isPassed} />
          </li>
        ))}
      </ul>
    </Dialog>
  );
}
