import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { openDiaryImport } from '@/lib/diary-import/navigation';
import { useDiaryExport } from '@/lib/diary-import/use-diary-export';
import { useLocale } from '@/lib/i18n/use-locale';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

export function CsvMenuButton({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const diaryExport = useDiaryExport(vehicle);

  function runAction(action: () => void) {
    setIsOpen(false);
    action();
  }

  return (
    <>
      <Button
        label={t('diaryImport.menu.button')}
        variant="secondary"
        loading={diaryExport.isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={t('diaryImport.menu.title')} onClose={() => setIsOpen(false)}>
          <List>
            <ListRow
              icon={Download}
              title={t('diaryImport.menu.import')}
              subtitle={t('diaryImport.menu.importDescription')}
              onPress={() => runAction(() => openDiaryImport(vehicle.id))}
            />
            <ListRow
              icon={Share}
              title={t('diaryImport.menu.export')}
              subtitle={t('diaryImport.menu.exportDescription')}
              onPress={() => runAction(diaryExport.mutate)}
            />
          </List>
        </Dialog>
      )}
    </>
  );
}
