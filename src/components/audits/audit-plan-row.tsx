import { router } from 'expo-router';

import { DueBadge } from '@/components/maintenance/due-badge';
import { ListRow } from '@/components/ui/list-row';
import { getAuditStatus } from '@/lib/audits/audit-status';
import type { VehicleAuditPlan } from '@/lib/audits/use-audits';
import { useToday } from '@/lib/dates/use-today';
import { URGENCY_STATUSES } from '@/lib/vehicles/due-dates';
import { getVehicleName } from '@/lib/vehicles/names';

import { getAuditIcon } from './template-icons';

export function AuditPlanRow({ plan }: { plan: VehicleAuditPlan }) {
  const status = getAuditStatus(plan, useToday());
  return (
    <ListRow
      icon={getAuditIcon(plan.template)}
      iconStatus={URGENCY_STATUSES[status.level]}
      title={getVehicleName(plan.vehicle)}
      titleAccessory={<DueBadge status={status} />}
      subtitle={plan.title}
      onPress={() => router.navigate(`/fleet/audits/${plan.id}`)}
    />
  );
}
