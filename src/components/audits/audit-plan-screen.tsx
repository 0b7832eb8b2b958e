import { router } from 'expo-router';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Repeat from 'lucide-react-native/icons/repeat';
import Scale from 'lucide-react-native/icons/scale';

import { ArtworkCard } from '@/components/artwork/artwork-card';
import { FleetVehicleRow } from '@/components/fleet/fleet-vehicle-row';
import { DueBadge } from '@/components/maintenance/due-badge';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { DetailScreen } from '@/components/ui/detail-screen';
import { Icon } from '@/components/ui/icon';
import { KeyFigure } from '@/components/ui/key-figure';
import { List } from '@/components/ui/list';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { getAuditStatus } from '@/lib/audits/audit-status';
import { formatAuditInterval } from '@/lib/audits/templates';
import { useAuditResults, useCanEditAudits, type VehicleAuditPlan } from '@/lib/audits/use-audits';
import { useToday } from '@/lib/dates/use-today';
import { useLocale } from '@/lib/i18n/use-locale';
import { getVehicleArtwork } from '@/lib/vehicles/appearance';
import { openVehicle } from '@/lib/vehicles/navigation';

import { AuditPlanMenu } from './audit-plan-menu';
import { AuditResultRow } from './audit-result-row';
import { AuditsLockedNotice } from './audits-locked-notice';

// The Results view of the audit list shows all of them.
const MAX_RESULT_COUNT = 5;

export function AuditPlanScreen({ plan }: { plan: VehicleAuditPlan }) {
  const locale = useLocale();
  const { t, formatDate } = locale;
  const canEdit = useCanEditAudits();
  const status = getAuditStatus(plan, useToday());
  const results = useAuditResults(plan.vehicleId).filter(({ planId }) => planId === plan.id);
  const summary = (
    <>
      <AuditsLockedNotice />
      <ArtworkCard artwork={getVehicleArtwork(plan.vehicle)}>
        <KeyFigure
          label={t('audits.form.nextDue')}
          value={formatDate(plan.nextDue)}
          size="large"
          tone="onArtwork"
        />
        <Row wrap>
          <DueBadge status={status} />
          <Badge icon={Repeat} label={formatAuditInterval(plan.intervalDays, locale)} />
        </Row>
      </ArtworkCard>
      <List bordered>
        <FleetVehicleRow vehicle={plan.vehicle} onPress={() => openVehicle(plan.vehicleId)} />
      </List>
      {results.length > 0 && (
        <Section title={t('audits.results.title')} gap="none">
          <List>
            {results.slice(0, MAX_RESULT_COUNT).map((result) => (
              <AuditResultRow key={result.id} result={result} />
            ))}
          </List>
        </Section>
      )}
    </>
  );
  const checklist = (
    <>
      <Section title={t('audits.form.checklist')}>
        {plan.checklist.map((label, index) => (
          <Row key={index} gap="md">
            <Icon icon={CircleDashed} tone="muted" size="small" />
            <Text grow>{label}</Text>
          </Row>
        ))}
      </Section>
      {plan.template && (
        <Notice icon={Scale} message={t(`audits.templates.${plan.template}.basis`)} />
      )}
    </>
  );

  return (
    <DetailScreen
      title={plan.title}
      primary={summary}
      secondary={checklist}
      actions={<AuditPlanMenu plan={plan} />}
      footer={
        canEdit && (
          <Button
            label={t('audits.complete.action')}
            icon={ClipboardCheck}
            onPress={() => router.navigate(`/fleet/audits/${plan.id}/complete`)}
          />
        )
      }
    />
  );
}
