import { ScrollView, StyleSheet } from 'react-native';

import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { useContentStyle } from '@/components/ui/use-content-style';
import type { CostHistory } from '@/lib/diary/use-cost-history';
import { useIsTablet } from '@/theme/use-theme';

import { CostOverview } from './cost-overview';
import { EntryList } from './entry-list';

export function CostHistoryView({ history }: { history: CostHistory }) {
  const isTablet = useIsTablet();
  const contentStyle = useContentStyle('wide');
  const overview = <CostOverview history={history} />;

  if (!isTablet) {
    return <EntryList history={history} header={overview} contentStyle={contentStyle} />;
  }
  return (
    <Row gap="xxl" align="stretch" style={[styles.columns, contentStyle]}>
      <Column grow>
        <ScrollView>{overview}</ScrollView>
      </Column>
      <Column grow>
        <EntryList history={history} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ columns: { flex: 1 } });
