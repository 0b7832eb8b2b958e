import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import type { FieldDifference } from '@/lib/sync/record-description';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

export function DifferenceTable({ differences }: { differences: FieldDifference[] }) {
  const { t } = useLocale();
  const styles = useStyles();
  if (differences.length === 0) {
    return (
      <Text variant="small" tone="muted">
        {t('sync.conflict.noDifferences')}
      </Text>
    );
  }

  return (
    <Column gap="xs">
      {differences.map(({ label, values }) => (
        <Row key={label} align="stretch">
          {values.map((value, index) => (
            <Column key={index} accessible grow style={styles.cell}>
              <Text variant="caption" tone="muted">
                {label}
              </Text>
              <Text variant="label" tone={value ? 'default' : 'muted'} selectable>
                {value ?? t('sync.conflict.emptyValue')}
              </Text>
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { padding: spacing.sm, borderRadius: radius.small, backgroundColor: colors.fill },
}));
