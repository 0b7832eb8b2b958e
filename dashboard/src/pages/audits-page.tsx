import { useState } from 'react';

import { NewPlanDialog } from '~/components/audits/new-plan-dialog';
import { PlanTable } from '~/components/audits/plan-table';
import { ResultTable } from '~/components/audits/result-table';
import { Button } from '~/components/ui/button';
import { Page } from '~/components/ui/page';
import { SegmentedControl } from '~/components/ui/segmented-control';
import { useLocale } from '~/lib/preferences';

export function AuditsPage() {
  const { t } = useLocale();
  const [showsResults, setShowsResults] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const viewOptions = [
    { value: false, label: t('audits.title') },
    { value: true, label: t('audits.results.title') },
  ];

  const actions = (
    <>
      <SegmentedControl
        label={t('dashboard.audits.title')}
        options={viewOptions}
        value={showsResults}
        onChange={setShowsResults}
      />
      <Button variant="primary" icon="plus" onClick={() => setIsAdding(true)}>
        {t('audits.add')}
      </Button>
    </>
  );
  return (
    <Page name="audits" actions={actions}>
      {showsResults ? <ResultTable /> : <PlanTable onAdd={() => setIsAdding(true)} />}
      {isAdding && <NewPlanDialog onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
