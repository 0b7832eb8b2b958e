import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { useLocale } from '@/lib/i18n/use-locale';
import type { DataSource } from '@/lib/legal/data-sources';
import { openWebPage } from '@/lib/links';
import { spacing } from '@/theme/spacing';

export function DataSourcePanel({ source }: { source: DataSource }) {
  const { t } = useLocale();
  return (
    <Panel gap="xs" style={styles.panel}>
      <Row>
        <Icon icon={source.icon} />
        <Text role="heading" variant="bodyStrong">
          {t(`legal.sources.${source.id}.title`)}
        </Text>
      </Row>
      <Text variant="small" tone="muted">
        {t(`legal.sources.${source.id}.credit`)}
      </Text>
      <Row gap="none" wrap style={styles.links}>
        {source.links.map(({ label, url }) => (
          <TextLink key={url} label={label} onPress={() => openWebPage(url)} />
        ))}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, paddingBottom: spacing.xs },
  links: { columnGap: spacing.lg },
});
