import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { useLocale } from '@/lib/i18n/use-locale';
import type { RejectionGroup } from '@/lib/sync/rejections';
import { FREE_VEHICLE_LIMIT } from '@/lib/vehicles/vehicle-limit';

import { ChangeList } from './change-list';
import { RejectionActions } from './rejection-actions';

export function RejectionCard({ group }: { group: RejectionGroup }) {
  const { t } = useLocale();
  const isOverLimit = group.reason === 'vehicle_limit_reached';
  return (
    <Panel>
      <Notice
        status={isOverLimit ? 'info' : 'warning'}
        title={t(`sync.rejection.reasons.${group.reason}.title`)}
        message={t(`sync.rejection.reasons.${group.reason}.message`, { limit: FREE_VEHICLE_LIMIT })}
      />
      <ChangeList changes={group.changes} />
      {isOverLimit ? (
        <Button
          label={t('garage.limit.showPlans')}
          variant="secondary"
          compact
          onPress={() => router.push('/credits')}
        />
      ) : (
        <RejectionActions group={group} />
      )}
    </Panel>
  );
}
