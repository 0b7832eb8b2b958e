import { Column } from '@/components/ui/column';
import { Text } from '@/components/ui/text';
import type { HistoryItem } from '@/lib/trips/history';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

export function RevisionNote({ item, compact }: { item: HistoryItem; compact?: boolean }) {
  const styles = useStyles();
  return (
    <Column accessible style={styles.note}>
      <Text variant={compact ? 'captionMedium' : 'bodyMedium'}>{item.title}</Text>
      {[item.attribution, ...item.details].map((line) => (
        <Text key={line} variant={compact ? 'caption' : 'small'} tone="muted">
          {line}
        </Text>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  note: {
    marginTop: spacing.xs,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
    borderColor: colors.border,
  },
}));
