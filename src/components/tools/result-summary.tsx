import { Badge } from '@/components/ui/badge';
import { Column } from '@/components/ui/column';
import { KeyFigure } from '@/components/ui/key-figure';
import { Row } from '@/components/ui/row';
import type { LabelledValue } from '@/lib/documents/document';
import { useLocale } from '@/lib/i18n/use-locale';
import { spacing } from '@/theme/spacing';
import { createThemedStyles, type Tone } from '@/theme/use-theme';

export interface ResultSummaryProps {
  isValid: boolean;
  result: LabelledValue & { tone?: Tone };
  /** One or two short figures beside the result. */
  figures?: LabelledValue[];
  caveats: string[];
}

export function ResultSummary({ isValid, result, figures = [], caveats }: ResultSummaryProps) {
  const { t } = useLocale();
  const styles = useStyles();
  const shownResult = isValid ? result : { label: t('tools.invalidInput'), value: '–' };
  return (
    <Row aria-live="polite" align="flex-end" justify="space-between" wrap style={styles.summary}>
      <KeyFigure size="large" {...shownResult} />
      {isValid && (
        <Row gap="lg" align="flex-end" style={styles.figures}>
          {figures.map((figure) => (
            <KeyFigure key={figure.label} {...figure} />
          ))}
          {caveats.length > 0 && (
            <Column gap="xs" align="flex-end">
              {caveats.map((caveat) => (
                <Badge key={caveat} label={caveat} status="warning" />
              ))}
            </Column>
          )}
        </Row>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { paddingBottom: spacing.sm, borderBottomWidth: 1, borderColor: colors.separator },
  figures: { paddingBottom: spacing.xs },
}));
