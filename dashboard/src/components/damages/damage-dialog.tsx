import type { DamageRow } from '@/lib/api/generated';
import { buildDamageFacts } from '@/lib/damages/describe-damage';
import { Dialog } from '~/components/ui/dialog';
import { FactList } from '~/components/ui/fact-list';
import { LateRecordNotice } from '~/components/ui/late-record-notice';
import { VehicleHeading } from '~/components/vehicles/vehicle-heading';
import { useLocale } from '~/lib/preferences';

import { DamagePhoto } from './damage-photo';

export function DamageDialog({ damage, onClose }: { damage: DamageRow; onClose(): void }) {
  const locale = useLocale();
  const { t } = locale;
  const reporter = {
    label: t('damages.fields.reporter'),
    value: damage.reporterName ?? t('fleet.formerDriver'),
  };

  return (
    <Dialog title={t('damages.documentTitle')} onClose={onClose}>
      <VehicleHeading vehicle={damage.vehicle} />
      <LateRecordNotice unassignedAt={damage.unassignedAt} />
      <p className="user-text">{damage.description}</p>
      <FactList facts={[...buildDamageFacts(damage, locale), reporter]} />
      {damage.photoIds.length > 0 && (
        <div className="photo-grid">
          {damage.photoIds.map((photoId) => (
            <DamagePhoto key={photoId} photoId={photoId} />
          ))}
        </div>
      )}
    </Dialog>
  );
}
