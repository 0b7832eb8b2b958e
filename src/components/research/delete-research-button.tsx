import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useLocale } from '@/lib/i18n/use-locale';
import { useRecordDeletion } from '@/lib/sync/use-record-mutations';

export function DeleteResearchButton({ researchId }: { researchId: string }) {
  const { t } = useLocale();
  const deletion = useRecordDeletion('research');
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteResearch() {
    setIsConfirming(false);
    deletion.mutate(researchId);
  }

  return (
    <>
      <Button
        label={t('research.deletion.action')}
        icon={Trash2}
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
