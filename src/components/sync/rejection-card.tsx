import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { STATUS_ICONS } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import type { RejectionGroup } from '@/lib/sync/rejections';
import { openUnlimitedPlan } from '@/lib/vehicles/navigation';
import { FREE_VEHICLE_LIMIT } from '@/lib/vehicles/vehicle-limit';

import { ChangeList } from './change-list';
import { RejectionActions } from './rejection-actions';

export function RejectionCard({ group }: { group: RejectionGroup }) {
  const { t } = useLocale();
  const isOverLimit = group.reason === 'vehicle_limit_reached';
  const status = isOverLimit ? 'info' : 'warning';
  return (
    <Panel>
      <Row>
        <Icon icon={STATUS_ICONS[status]} tone={status} />
        <Text variant="bodyStrong" tone={status} grow>
          {t(`sync.rejection.reasons.${group.reason}.title`)}
        </Text>
      </Row>
      <Text variant="small" tone="muted">
        {t(`sync.rejection.reasons.${group.reason}.message`, { limit: FREE_VEHICLE_LIMIT })}
      </Text>
      <ChangeList changes={group.changes} />
      {isOverLimit ? (
        <Button
          label={t('garage.limit.showPlans')}
          variant="secondary"
          compact
          onPress={openUnlimitedPlan}
        />
      ) : (
        <RejectionActions group={group} />
      )}
    </Panel>
  );
}
