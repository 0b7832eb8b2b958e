import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { EmptyState } from '@/components/ui/empty-state';
import { FactList } from '@/components/ui/fact-list';
import { Screen } from '@/components/ui/screen';
import type { DiaryImport } from '@/lib/diary-import/imports';
import { useLocale } from '@/lib/i18n/use-locale';
import { navigateBack } from '@/lib/navigation';

import { UndoImportDialog } from './undo-import-dialog';

export function ImportDoneScreen({ diaryImport }: { diaryImport: DiaryImport }) {
  const { t, formatMoney } = useLocale();
  const [isUndoOpen, setIsUndoOpen] = useState(false);
  return (
    <Screen
      title={t('diaryImport.title')}
      footer={
        <Column gap="sm">
          <Button
            label={t('diaryImport.undo.action')}
            icon={Undo2}
            variant="plain"
            onPress={() => setIsUndoOpen(true)}
          />
          <Button label={t('diaryImport.done.openDiary')} onPress={navigateBack} />
        </Column>
      }
    >
      <EmptyState
        icon={Check}
        status="success"
        title={t('diaryImport.done.title', { count: diaryImport.entryCount })}
        description={t('diaryImport.done.description')}
      >
        <FactList
          bordered
          facts={[{ label: t('diary.history.total'), value: formatMoney(diaryImport.totalCents) }]}
        />
      </EmptyState>
      {isUndoOpen && (
        <UndoImportDialog diaryImport={diaryImport} onClose={() => setIsUndoOpen(false)} />
      )}
    </Screen>
  );
}
