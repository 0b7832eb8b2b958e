import { DataSourcePanel } from '@/components/legal/data-source-panel';
import { Screen } from '@/components/ui/screen';
import { TileGrid } from '@/components/ui/tile-grid';
import { useLocale } from '@/lib/i18n/use-locale';
import { DATA_SOURCES } from '@/lib/legal/data-sources';

export default function DataSourcesScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t('legal.sourcesTitle')} width="wide">
      <TileGrid phoneColumnCount={1} tabletColumnCount={2}>
        {DATA_SOURCES.map((source) => (
          <DataSourcePanel key={source.id} source={source} />
        ))}
      </TileGrid>
    </Screen>
  );
}
