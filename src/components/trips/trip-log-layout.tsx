import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { TabStrip } from '@/components/ui/tab-strip';
import { useContentStyle } from '@/components/ui/use-content-style';
import type { ListFrameProps } from '@/components/ui/virtualized-list';
import { usePersonNames } from '@/lib/fleet/people';
import { useOrganization } from '@/lib/fleet/use-fleet';
import { useLocale } from '@/lib/i18n/use-locale';
import { groupByDriver, groupByMonth, type TripTotal } from '@/lib/trips/totals';
import { spacing } from '@/theme/spacing';
import { useIsTablet } from '@/theme/use-theme';

import { TotalGroups } from './total-groups';

type Grouping = 'list' | 'months' | 'drivers';

interface TripLogLayoutProps {
  summary: ReactNode;
  totals: TripTotal[];
  listLabel: string;
  renderList(props: ListFrameProps): ReactNode;
}

/** A phone switches between the list and the totals; a tablet shows them side by side. */
export function TripLogLayout({ summary, totals, listLabel, renderList }: TripLogLayoutProps) {
  const locale = useLocale();
  const { t } = locale;
  const getName = usePersonNames();
  const isAdmin = useOrganization()?.role === 'admin';
  const isTablet = useIsTablet();
  const contentStyle = useContentStyle('wide');
  const [grouping, setGrouping] = useState<Grouping>('list');
  const months = {
    value: 'months',
    label: t('trips.totals.months'),
    groups: groupByMonth(totals, locale),
  } as const;
  const drivers = {
    value: 'drivers',
    label: t('trips.totals.drivers'),
    groups: groupByDriver(totals, getName),
  } as const;
  const breakdowns = isAdmin ? [months, drivers] : [months];

  if (isTablet) {
    return (
      <Row gap="xxl" align="stretch" style={[styles.columns, contentStyle]}>
        <Column grow>
          <ScrollView contentContainerStyle={styles.totals}>
            {summary}
            {breakdowns.map(({ label, groups }) => (
              <Section key={label} title={label}>
                <TotalGroups groups={groups} />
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
      <TotalGroups groups={breakdown.groups} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1 },
  totals: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
