import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ShieldEllipsis from 'lucide-react-native/icons/shield-ellipsis';

import { ResultHeadline } from '@/components/ui/result-headline';
import { Row } from '@/components/ui/row';
import { Skeleton } from '@/components/ui/skeleton';
import { useLocale } from '@/lib/i18n/use-locale';
import { RECALL_SOURCES } from '@/lib/recalls/campaign';
import { formatMakeModelYear, type MakeModelYear } from '@/lib/vehicle-names/make-model-year';

import { SourceTile } from './source-tile';

export function RecallLoadingState({ car }: { car: MakeModelYear }) {
  const { t } = useLocale();
  return (
    <>
      <ResultHeadline
        icon={ShieldEllipsis}
        status="neutral"
        title={t('recalls.loading')}
        subtitle={formatMakeModelYear(car)}
      />
      <Row align="stretch" wrap>
        {RECALL_SOURCES.map((source) => (
          <SourceTile
            key={source}
            source={source}
            icon={CircleDashed}
            tone="muted"
            statusText={t('recalls.status.loading')}
          />
        ))}
      </Row>
      <Skeleton heights={[180, 180]} />
    </>
  );
}
