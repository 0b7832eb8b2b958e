import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { useLocale } from '@/lib/i18n/use-locale';
import type { DataSource } from '@/lib/legal/data-sources';
import { openWebPage } from '@/lib/links';
import { spacing } from '@/theme/spacing';

export function SourceCredit({ source }: { source: DataSource }) {
  const { t } = useLocale();
  return (
    <Column>
      <Text variant="caption" tone="muted">
        {t(`legal.sources.${source.id}.credit`)}
      </Text>
      <Row gap="none" wrap style={styles.links}>
        {source.links.map(({ label, url }) => (
          <TextLink key={url} label={label} variant="caption" onPress={() => openWebPage(url)} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ links: { columnGap: spacing.md } });
