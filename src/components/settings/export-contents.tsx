import Images from 'lucide-react-native/icons/images';
import Layers from 'lucide-react-native/icons/layers';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { View } from 'react-native';

import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { ExportSummary } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';

const ROWS = [
  { key: 'vehicleCount', icon: Warehouse },
  { key: 'diaryEntryCount', icon: NotebookText },
  { key: 'researchCount', icon: ScanSearch },
  { key: 'photoCount', icon: Images },
] as const;

export function ExportContents({ summary }: { summary: ExportSummary }) {
  const { t, formatNumber } = useLocale();
  return (
    <List bordered>
      {ROWS.map(({ key, icon }) => {
        const title = t(`settings.export.${key}`);
        const count = formatNumber(summary[key]);
        return (
          <View key={key} accessible role="group" aria-label={`${title}: ${count}`}>
            <ListRow icon={icon} title={title} trailing={<Text variant="figure">{count}</Text>} />
          </View>
        );
      })}
      <ListRow
        icon={Layers}
        title={t('settings.export.otherData')}
        subtitle={t('settings.export.otherDataDetail')}
      />
    </List>
  );
}
