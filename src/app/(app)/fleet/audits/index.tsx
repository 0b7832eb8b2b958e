import { router, useLocalSearchParams } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { AuditPlanRow } from '@/components/audits/audit-plan-row';
import { AuditResultList } from '@/components/audits/audit-result-list';
import { AuditsHeadline } from '@/components/audits/audits-headline';
import { AuditsLockedNotice } from '@/components/audits/audits-locked-notice';
import { TemplateList } from '@/components/audits/template-list';
import { FirstSyncGuard } from '@/components/fleet/first-sync-guard';
import { IncompleteSyncNotice } from '@/components/fleet/incomplete-sync-notice';
import { MissingFleetScreen } from '@/components/fleet/missing-fleet-screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { VirtualizedList } from '@/components/ui/virtualized-list';
import { useAuditPlans, useAuditResultCount, useCanEditAudits } from '@/lib/audits/use-audits';
import { useAdminFleet } from '@/lib/fleet/use-fleet';
import { useLocale } from '@/lib/i18n/use-locale';

export default function AuditsScreen() {
  const { vehicleId } = useLocalSearchParams<{ vehicleId?: string }>();
  const { t } = useLocale();
  const [showsResults, setShowsResults] = useState(false);
  const fleet = useAdminFleet();
  const canEdit = useCanEditAudits();
  const plans = useAuditPlans(vehicleId);
  const hasPlans = plans.length > 0;
  const hasResults = useAuditResultCount(vehicleId) > 0;
  if (!fleet) return <MissingFleetScreen />;

  const footer = canEdit && (
    <Button
      label={t('audits.add')}
      icon={Plus}
      onPress={() => router.navigate({ pathname: '/fleet/audits/new', params: { vehicleId } })}
    />
  );
  if (!hasPlans && !hasResults) {
    return (
      <Screen title={t('audits.title')} footer={footer}>
        <AuditsLockedNotice />
        {canEdit ? (
          <FirstSyncGuard>
            <EmptyState
              icon={ClipboardCheck}
              title={t('audits.empty.title')}
              description={t('audits.empty.description')}
            />
          </FirstSyncGuard>
        ) : (
          <TemplateList />
        )}
      </Screen>
    );
  }

  const header = (
    <>
      <AuditsLockedNotice />
      <IncompleteSyncNotice />
      {hasPlans && <AuditsHeadline plans={plans} />}
      {hasPlans && hasResults && (
        <SegmentedControl<boolean>
          label={t('audits.title')}
          options={[
            { value: false, label: t('audits.upcoming') },
            { value: true, label: t('audits.results.title') },
          ]}
          value={showsResults}
          onChange={setShowsResults}
        />
      )}
    </>
  );
  return (
    <Screen title={t('audits.title')} scrollable={false} footer={footer}>
      {showsResults || !hasPlans ? (
        <AuditResultList vehicleId={vehicleId} header={header} />
      ) : (
        <VirtualizedList
          items={plans}
          renderRow={(plan) => <AuditPlanRow plan={plan} />}
          header={header}
        />
      )}
    </Screen>
  );
}
