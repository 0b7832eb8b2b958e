import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/column';
import { Screen } from '@/components/ui/screen';
import { SplitLayout } from '@/components/ui/split-layout';
import { type CalendarDate, getToday } from '@/lib/dates/calendar-date';
import { useLocale } from '@/lib/i18n/use-locale';
import type { ToolId } from '@/lib/tools/catalog';
import { listRateCaveats, type RateSource } from '@/lib/tools/rate-source';
import { motion } from '@/theme/motion';
import { spacing } from '@/theme/spacing';

import { RateSourceList } from './rate-source-list';
import { ResultSummary, type ResultSummaryProps } from './result-summary';

interface ToolScreenProps extends Omit<ResultSummaryProps, 'caveats'> {
  toolId: ToolId;
  /** Shown above the fields, so its height must not depend on typed input. */
  drawing?: ReactNode;
  /** The breakdown and the notes. */
  details: ReactNode;
  sources: RateSource[];
  /** A future day on which the rates must still be valid to count as current. */
  usageDate?: CalendarDate;
  /** The fields. */
  children: ReactNode;
}

/** The frame of every calculator. Its result stays in view while the fields scroll. */
export function ToolScreen({
  toolId,
  drawing,
  details,
  sources,
  usageDate,
  children,
  ...summaryProps
}: ToolScreenProps) {
  const locale = useLocale();
  const today = getToday();
  const rateDate = usageDate && usageDate > today ? usageDate : today;
  const { isValid } = summaryProps;

  return (
    <Screen
      title={locale.t(`tools.catalog.${toolId}.title`)}
      width="wide"
      subheader={
        <ResultSummary {...summaryProps} caveats={listRateCaveats(sources, rateDate, locale)} />
      }
    >
      <SplitLayout
        primary={
          <Column gap="lg" style={styles.column}>
            {!!drawing && (
              <Column
                gap="lg"
                aria-hidden={!isValid}
                style={[styles.drawing, !isValid && styles.stale]}
              >
                {drawing}
              </Column>
            )}
            {children}
          </Column>
        }
        secondary={
          <Column gap="lg" style={styles.column}>
            {isValid && details}
            <RateSourceList sources={sources} />
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { paddingTop: spacing.md },
  drawing: { marginBottom: spacing.sm },
  stale: { opacity: motion.disabledOpacity },
});
