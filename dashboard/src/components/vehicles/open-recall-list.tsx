import type { OpenRecall } from '@/lib/api/generated';
import { Badge } from '~/components/ui/badge';
import { IconPlate } from '~/components/ui/icon-plate';
import { TextPair } from '~/components/ui/text-pair';
import { useLocale } from '~/lib/preferences';

const AUTHORITY_NAMES = { de: 'KBA', us: 'NHTSA' };

export function OpenRecallList({ recalls }: { recalls: OpenRecall[] }) {
  const { t } = useLocale();
  return (
    <section>
      <strong>{t('dashboard.recalls.title')}</strong>
      <ul className="list">
        {recalls.map(({ campaignId, source, category, doNotDrive }) => (
          <li key={campaignId}>
            <IconPlate icon="shield-alert" status={doNotDrive ? 'danger' : 'warning'} />
            <TextPair
              title={t(`recalls.categories.${category}`)}
              subtitle={`${AUTHORITY_NAMES[source]} ${campaignId}`}
            />
            {doNotDrive && <Badge label={t('dashboard.recalls.doNotDrive')} status="danger" />}
          </li>
        ))}
      </ul>
      <small>
        {t('recalls.vinNotice')} {t('dashboard.recalls.appHint')}
      </small>
    </section>
  );
}
