import { CreditBadge } from '@/components/credits/credit-badge';
import { PriceCheckCard } from '@/components/price/price-check-card';
import { RecentResearch } from '@/components/research/recent-research';
import { ResearchTiles } from '@/components/research/research-tiles';
import { Column } from '@/components/ui/column';
import { SplitLayout } from '@/components/ui/split-layout';
import { TabScreen } from '@/components/ui/tab-screen';
import { useLocale } from '@/lib/i18n/use-locale';
import { useIsWideTablet } from '@/theme/use-theme';

export default function ResearchHubScreen() {
  const { t } = useLocale();
  const isWideTablet = useIsWideTablet();
  return (
    <TabScreen title={t('common.tabs.research')} actions={<CreditBadge />}>
      <Column gap="md">
        <PriceCheckCard />
        <SplitLayout
          stacked={!isWideTablet}
          primary={<ResearchTiles />}
          secondary={<RecentResearch />}
        />
      </Column>
    </TabScreen>
  );
}
