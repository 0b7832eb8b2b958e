import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/column';
import { Icon } from '@/components/ui/icon';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import type { RecallSource } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { spacing } from '@/theme/spacing';
import type { Tone } from '@/theme/use-theme';

const MIN_TILE_WIDTH = 174;

interface SourceTileProps {
  source: RecallSource;
  icon: LucideIcon;
  tone: Tone;
  statusText: string;
}

export function SourceTile({ source, icon, tone, statusText }: SourceTileProps) {
  const { t } = useLocale();
  return (
    <Panel style={styles.tile}>
      <Icon icon={icon} tone={tone} size="small" />
      <Column accessible grow>
        <Text variant="label">{t(`recalls.sources.${source}`)}</Text>
        <Text variant="caption" tone="muted">
          {statusText}
        </Text>
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: MIN_TILE_WIDTH,
    alignItems: 'center',
    padding: spacing.md,
  },
});
