import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { TabStrip } from '@/components/ui/tab-strip';
import { useContentStyle } from '@/components/ui/use-content-style';
import type { ListFrameProps } from '@/components/ui/virtualized-list';
import { spacing } from '@/theme/spacing';
import { useIsTablet } from '@/theme/use-theme';

type Grouping = 'list' | 'months' | 'drivers';

export interface Breakdown {
  value: Grouping;
  label: string;
  content: ReactNode;
}

interface TripLogLayoutProps {
  summary: ReactNode;
  breakdowns: Breakdown[];
  listLabel: string;
  renderList(props: ListFrameProps): ReactNode;
}

/** A phone switches between the list and the totals; a tablet shows them side by side. */
export function TripLogLayout({ summary, breakdowns, listLabel, renderList }: TripLogLayoutProps) {
  const isTablet = useIsTablet();
  const contentStyle = useContentStyle('wide');
  const [grouping, setGrouping] = useState<Grouping>('list');

  if (isTablet) {
    return (
      <Row gap="xxl" align="stretch" style={[styles.columns, contentStyle]}>
        <Column grow>
          <ScrollView contentContainerStyle={styles.totals}>
            {summary}
            {breakdowns.map(({ label, content }) => (
              <Section key={label} title={label}>
                {content}
              </Section>
            ))}
          </ScrollView>
        </Column>
        <Column grow>{renderList({ padded: false })}</Column>
      </Row>
    );
  }

  const header = (
    <>
      {summary}
      <TabStrip<Grouping>
        options={[{ value: 'list', label: listLabel }, ...breakdowns]}
        value={grouping}
        onChange={setGrouping}
      />
    </>
  );
  const breakdown = breakdowns.find(({ value }) => value === grouping);
  if (!breakdown) return renderList({ header });
  return (
    <ScrollView contentContainerStyle={[styles.totals, contentStyle]}>
      {header}
      {breakdown.content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1 },
  totals: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
