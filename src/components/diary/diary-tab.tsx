import ChartColumn from 'lucide-react-native/icons/chart-column';
import { ScrollView, StyleSheet } from 'react-native';

import { Column } from '@/components/ui/column';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/row';
import { useContentStyle } from '@/components/ui/use-content-style';
import { useCostHistory } from '@/lib/diary/use-cost-history';
import { useLocale } from '@/lib/i18n/use-locale';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';
import { useIsTablet } from '@/theme/use-theme';

import { CostOverview } from './cost-overview';
import { EntryList } from './entry-list';

export function DiaryTab({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useLocale();
  const isTablet = useIsTablet();
  const contentStyle = useContentStyle('wide');
  const history = useCostHistory(vehicle);

  if (!history) {
    return (
      <ScrollView contentContainerStyle={[styles.empty, contentStyle]}>
        <EmptyState
          icon={ChartColumn}
          title={t('diary.empty.title')}
          description={t('diary.empty.description')}
        />
      </ScrollView>
    );
  }

  const overview = <CostOverview history={history} />;
  if (!isTablet)
    return <EntryList history={history} header={overview} contentStyle={contentStyle} />;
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

const styles = StyleSheet.create({ empty: { flexGrow: 1 }, columns: { flex: 1 } });
