import FolderOpen from 'lucide-react-native/icons/folder-open';
import Sheet from 'lucide-react-native/icons/sheet';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { getVehicleName } from '@/lib/vehicles/names';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { EarlierImports } from './earlier-imports';
import { ImportArtwork } from './import-artwork';

interface ImportStartScreenProps {
  vehicle: Vehicle;
  onPickFile(): void;
}

export function ImportStartScreen({ vehicle, onPickFile }: ImportStartScreenProps) {
  const { t } = useLocale();
  return (
    <Screen
      title={t('diaryImport.title')}
      footer={
        <Button label={t('diaryImport.start.pickFile')} icon={FolderOpen} onPress={onPickFile} />
      }
    >
      <ImportArtwork vehicle={vehicle} />
      <Column gap="xs">
        <Text role="heading" variant="title">
          {t('diaryImport.start.heading')}
        </Text>
        <Text tone="muted">
          {t('diaryImport.start.description', { name: getVehicleName(vehicle) })}
        </Text>
      </Column>
      <EarlierImports vehicleId={vehicle.id} />
      <List>
        <ListRow
          icon={Smartphone}
          title={t('diaryImport.start.apps')}
          subtitle={t('diaryImport.start.appsDescription')}
        />
        <ListRow
          icon={Sheet}
          title={t('diaryImport.start.spreadsheet')}
          subtitle={t('diaryImport.start.spreadsheetDescription')}
        />
      </List>
      <Text variant="caption" tone="muted">
        {t('diaryImport.start.privacy')}
      </Text>
    </Screen>
  );
}
