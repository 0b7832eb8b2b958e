import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { type DiaryImport, useDiaryImports } from '@/lib/diary-import/queries';
import { useLocale } from '@/lib/i18n/use-locale';

import { UndoImportDialog } from './undo-import-dialog';

export function EarlierImports({ vehicleId }: { vehicleId: string }) {
  const { t, formatDate, formatMoney } = useLocale();
  const [selectedImport, setSelectedImport] = useState<DiaryImport | null>(null);
  const imports = useDiaryImports(vehicleId);
  if (imports.length === 0) return null;

  const closeDialog = () => setSelectedImport(null);
  return (
    <Section title={t('diaryImport.undo.earlierImports')}>
      <List bordered>
        {imports.map((diaryImport) => (
          <ListRow
            key={diaryImport.id}
            title={diaryImport.fileName}
            subtitle={[
              formatDate(diaryImport.importedAt),
              t('diaryImport.undo.entryCount', { count: diaryImport.entryCount }),
              formatMoney(diaryImport.totalCents),
            ].join(' · ')}
            trailing={
              <IconButton
                icon={Undo2}
                label={t('diaryImport.undo.action')}
                onPress={() => setSelectedImport(diaryImport)}
              />
            }
          />
        ))}
      </List>
      {selectedImport && (
        <UndoImportDialog
          diaryImport={selectedImport}
          onUndone={closeDialog}
          onCancel={closeDialog}
        />
      )}
    </Section>
  );
}
