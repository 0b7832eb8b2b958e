import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { ActionMenu } from '@/components/ui/action-menu';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ErrorNotice } from '@/components/ui/error-notice';
import { deleteAuditPlan } from '@/lib/api/generated';
import { useCanEditAudits } from '@/lib/audits/use-audits';
import { useDatabase } from '@/lib/database/database';
import type { AuditPlan } from '@/lib/database/schema/fleet';
import { useFleetMutation } from '@/lib/fleet/use-fleet-query';
import { useLocale } from '@/lib/i18n/use-locale';
import { navigateBack } from '@/lib/navigation';
import { removeRecords } from '@/lib/sync/record-storage';

export function AuditPlanMenu({ plan }: { plan: AuditPlan }) {
  const { t } = useLocale();
  const database = useDatabase();
  const canEdit = useCanEditAudits();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useFleetMutation(async () => {
    await deleteAuditPlan({ path: { plan_id: plan.id } });
    navigateBack();
    removeRecords(database, 'auditPlan', [plan.id]);
  });
  const editAction = {
    label: t('audits.edit'),
    icon: Pencil,
    onPress: () => router.navigate(`/fleet/audits/${plan.id}/edit`),
  };
  const deleteAction = {
    label: t('common.delete'),
    icon: Trash2,
    destructive: true,
    onPress: () => setIsConfirming(true),
  };
  return (
    <>
      <ActionMenu
        title={plan.title}
        actions={canEdit ? [editAction, deleteAction] : [deleteAction]}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('audits.delete.title')}
          description={t('audits.delete.description')}
          confirmLabel={t('common.delete')}
          destructive
          loading={deletion.isPending}
          onConfirm={() => deletion.mutate()}
          onClose={() => setIsConfirming(false)}
        >
          <ErrorNotice error={deletion.error} />
        </ConfirmDialog>
      )}
    </>
  );
}
