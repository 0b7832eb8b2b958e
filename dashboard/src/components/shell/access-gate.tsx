import type { FleetOrganization } from '@/lib/api/generated';
import { Button } from '~/components/ui/button';
import { IconPlate } from '~/components/ui/icon-plate';
import { QueryView } from '~/components/ui/query-view';
import { useLocale } from '~/lib/preferences';
import { useFleetStatus } from '~/lib/use-fleet-status';

import { AccountRow } from './account-row';
import { CoverLayout } from './cover-layout';
import { Workspace } from './workspace';

function getDenialReason(organization: FleetOrganization | null) {
  if (!organization) return 'noFleet';
  return organization.role === 'admin' ? 'plan' : 'role';
}

/** Shows the dashboard to an admin on Business Pro, and the reason to everyone else. */
export function AccessGate({ email }: { email: string }) {
  const { t } = useLocale();
  const status = useFleetStatus();
  const organization = status.data?.organization ?? null;
  if (organization?.role === 'admin' && organization.plan === 'business_pro') {
    return <Workspace organizationName={organization.name} email={email} />;
  }

  const reason = getDenialReason(organization);
  return (
    <CoverLayout>
      <QueryView result={status} skeletonHeights={[40, 60, 80]}>
        {() => (
          <>
            <IconPlate icon="lock" status="info" />
            <h1>{t(`dashboard.gate.${reason}.title`)}</h1>
            <p className="muted">{t(`dashboard.gate.${reason}.description`)}</p>
            <Button
              variant="primary"
              isLoading={status.isFetching}
              onClick={() => status.refetch()}
            >
              {t('dashboard.gate.checkAgain')}
            </Button>
          </>
        )}
      </QueryView>
      <AccountRow email={email} />
    </CoverLayout>
  );
}
