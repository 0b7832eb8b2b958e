import { AuthorityTile } from '@/components/legal/authority-tile';
import { DisclosureRow } from '@/components/legal/disclosure-row';
import { SourceCredit } from '@/components/legal/source-credit';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { TileGrid } from '@/components/ui/tile-grid';
import { useLocale } from '@/lib/i18n/use-locale';
import { OTHER_SOURCES, RECALL_AUTHORITIES } from '@/lib/legal/data-sources';

export default function DataSourcesScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t('legal.sourcesTitle')}>
      <Section title={t('legal.recallSources')}>
        <TileGrid tabletColumnCount={2}>
          {RECALL_AUTHORITIES.map((authority) => (
            <AuthorityTile key={authority.id} authority={authority} />
          ))}
        </TileGrid>
      </Section>
      <Section title={t('legal.otherSources')}>
        <List bordered>
          {OTHER_SOURCES.map((source) => (
            <DisclosureRow
              key={source.id}
              icon={source.icon}
              title={t(`legal.sources.${source.id}.title`)}
              subtitle={source.name}
            >
              <SourceCredit source={source} />
            </DisclosureRow>
          ))}
        </List>
      </Section>
    </Screen>
  );
}
