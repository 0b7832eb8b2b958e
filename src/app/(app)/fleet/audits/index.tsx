import { router, useLocalSearchParams } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { AuditPlanRow } from '@/components/audits/audit-plan-row';
import { AuditResultRow } from '@/components/audits/audit-result-row';
import { AuditsLockedNotice } from '@/components/audits/audits-locked-notice';
import { TemplateList } from '@/components/audits/template-list';
import { MissingFleetScreen } from '@/components/fleet/missing-fleet-screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { VirtualizedList } from '@/components/ui/virtualized-list';
import { useAuditPlans, useAuditResults, useCanEditAudits } from '@/lib/audits/use-audits';
import { useAdminFleet } from '@/lib/fleet/use-fleet';
import { useLocale } from '@/lib/i18n/use-locale';
import { useFirstSyncStatus } from '@/lib/sync/use-first-sync-status';

export default function AuditsScreen() {
  const { vehicleId } = useLocalSearchParams<{ vehicleId?: string }>();
  const { t } = useLocale();
  const [showsResults, setShowsResults] = useState(false);
  const fleet = useAdminFleet();
  const canEdit = useCanEditAudits();
  const plans = useAuditPlans(vehicleId);
  const results = useAuditResults(vehicleId);
  const isLoading = useFirstSyncStatus() === 'pending';
  if (isLoading || !fleet) return <MissingFleetScreen />;

  const footer = canEdit && (
    <Button
      label={t('audits.add')}
      icon={Plus}
      onPress={() => router.push({ pathname: '/fleet/audits/new', params: { vehicleId } })}
    />
  );
  if (plans.length + results.length === 0) {
    return (
      <Screen title={t('audits.title')} footer={footer}>
        <AuditsLockedNotice />
        {canEdit ? (
          <EmptyState
            icon={ClipboardCheck}
            title={t('audits.empty.title')}
            description={t('audits.empty.description')}
          />
        ) : (
          <TemplateList />
        )}
      </Screen>
    );
  }

  const header = (
    <>
      <AuditsLockedNotice />
      {results.length > 0 && (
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
      {showsResults ? (
        <VirtualizedList
          items={results}
          renderRow={(result) => <AuditResultRow result={result} showsPlan />}
          header={header}
        />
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
