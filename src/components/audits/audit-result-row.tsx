import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { Badge } from '@/components/ui/badge';
import { Dialog } from '@/components/ui/dialog';
import { FactList } from '@/components/ui/fact-list';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { VehicleAuditResult } from '@/lib/audits/use-audits';
import { useLocale } from '@/lib/i18n/use-locale';
import { getVehicleName } from '@/lib/vehicles/names';

export function AuditResultRow({
  result,
  showsPlan,
}: {
  result: VehicleAuditResult;
  showsPlan?: boolean;
}) {
  const { t, formatDate } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const defectCount = result.items.filter(({ isPassed }) => !isPassed).length;
  const status = result.isPassed ? 'success' : 'warning';
  const verdict = result.isPassed
    ? t('audits.results.passed')
    : t('audits.results.failed', { count: defectCount });
  const details = [formatDate(result.date), showsPlan ? result.title : result.inspector];
  return (
    <>
      <ListRow
        icon={result.isPassed ? CircleCheck : TriangleAlert}
        iconStatus={status}
        title={showsPlan ? getVehicleName(result.vehicle) : verdict}
        titleAccessory={showsPlan && <Badge status={status} label={verdict} />}
        subtitle={details.filter(Boolean).join(' · ')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={result.title} onClose={() => setIsOpen(false)}>
          <FactList
            bordered
            facts={[
              { label: t('audits.complete.date'), value: formatDate(result.date) },
              { label: t('audits.complete.inspector'), value: result.inspector },
            ]}
          />
          {result.items.map(({ label, isPassed }, index) => (
            <Row key={index} accessible>
              <Text grow>{label}</Text>
              <Badge
                status={isPassed ? 'success' : 'warning'}
                label={t(isPassed ? 'audits.complete.passed' : 'audits.complete.failed')}
              />
            </Row>
          ))}
          {result.note !== '' && <Notice message={result.note} />}
        </Dialog>
      )}
    </>
  );
}
