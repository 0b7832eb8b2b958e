import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { CommonIssuesLink } from '@/components/common-issues/common-issues-link';
import { ActionTile } from '@/components/ui/action-tile';
import { Column } from '@/components/ui/column';
import { TileGrid } from '@/components/ui/tile-grid';
import { useLocale } from '@/lib/i18n/use-locale';

import { AnalysisTile } from './analysis-tile';
import { CreditCostBadge } from './credit-cost-badge';

export function ResearchTiles() {
  const { t } = useLocale();
  return (
    <Column gap="md">
      <TileGrid tabletColumnCount={2}>
        <ActionTile
          icon={ShieldAlert}
          title={t('recalls.title')}
          badge={<CreditCostBadge isFree />}
          onPress={() => router.navigate('/recalls')}
        />
        <AnalysisTile kind="invoice" />
        <AnalysisTile kind="warning_light" />
        <AnalysisTile kind="scan" />
      </TileGrid>
      <CommonIssuesLink />
    </Column>
  );
}
