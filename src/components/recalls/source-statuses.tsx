import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Row } from '@/components/ui/row';
import type { RecallCheck } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatSourceStatus } from '@/lib/recalls/verdict';

import { SourceTile } from './source-tile';

const STATUS_APPEARANCES = {
  ok: { icon: CircleCheck, tone: 'success' },
  make_not_listed: { icon: CircleMinus, tone: 'muted' },
  model_not_listed: { icon: CircleMinus, tone: 'muted' },
  unavailable: { icon: TriangleAlert, tone: 'warning' },
} as const;

export function SourceStatuses({ check }: { check: RecallCheck }) {
  const locale = useLocale();
  return (
    <Row align="stretch" wrap>
      {check.sources.map((report) => (
        <SourceTile
          key={report.source}
          source={report.source}
          {...STATUS_APPEARANCES[report.status]}
          statusText={formatSourceStatus(check, report, locale)}
        />
      ))}
    </Row>
  );
}
