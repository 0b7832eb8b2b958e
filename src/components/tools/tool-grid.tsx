import { router } from 'expo-router';

import { ActionTile } from '@/components/ui/action-tile';
import { Section } from '@/components/ui/section';
import { TileGrid } from '@/components/ui/tile-grid';
import { useLocale } from '@/lib/i18n/use-locale';
import { TOOL_GROUPS, type TOOLS } from '@/lib/tools/catalog';

export function ToolGrid({ tools }: { tools: (typeof TOOLS)[number][] }) {
  const { t } = useLocale();
  return TOOL_GROUPS.map((group) => {
    const groupTools = tools.filter((tool) => tool.group === group);
    if (groupTools.length === 0) return null;
    return (
      <Section key={group} title={t(`tools.groups.${group}`)}>
        <TileGrid>
          {groupTools.map(({ id, icon }) => (
            <ActionTile
              key={id}
              icon={icon}
              title={t(`tools.catalog.${id}.title`)}
              description={t(`tools.catalog.${id}.description`)}
              onPress={() => router.navigate(`/tools/${id}`)}
            />
          ))}
        </TileGrid>
      </Section>
    );
  });
}
