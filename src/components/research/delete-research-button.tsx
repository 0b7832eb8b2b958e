import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useDatabase } from '@/lib/database/database';
import { useLocale } from '@/lib/i18n/use-locale';
import { navigateBack } from '@/lib/navigation';
import { deleteRecords } from '@/lib/sync/records';

export function DeleteResearchButton({ researchId }: { researchId: string }) {
  const { t } = useLocale();
  const database = useDatabase();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteResearch() {
    setIsConfirming(false);
    deleteRecords(database, 'research', [researchId]);
    navigateBack();
  }

  return (
    <>
      <Button
        label={t('research.deletion.action')}
        icon={Trash}
        variant="plain"
        compact
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('research.deletion.title')}
          description={t('research.deletion.description')}
          confirmLabel={t('common.delete')}
          destructive
          onConfirm={deleteResearch}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
