import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/column';
import { Icon } from '@/components/ui/icon';
import { Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { RecallSource } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { spacing } from '@/theme/spacing';
import type { Tone } from '@/theme/use-theme';

const MIN_TILE_WIDTH = 156;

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
      <Column accessible gap="xs">
        <Text variant="label">{t(`recalls.sources.${source}`)}</Text>
        <Row gap="xs" align="flex-start">
          <Icon icon={icon} tone={tone} size="small" />
          <Text variant="caption" tone="muted" grow>
            {statusText}
          </Text>
        </Row>
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: MIN_TILE_WIDTH, padding: spacing.md },
});
