import { router } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import Settings from 'lucide-react-native/icons/settings';

import { AccountIdentity } from '@/components/account/account-identity';
import { SignOutButton } from '@/components/account/sign-out-button';
import { CurrentPlanCard } from '@/components/billing/current-plan-card';
import { BalanceCard } from '@/components/credits/balance-card';
import { CreditLedger } from '@/components/credits/credit-ledger';
import { FleetAccountRow } from '@/components/fleet/fleet-account-row';
import { SyncStatusRow } from '@/components/sync/sync-status-row';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { SplitLayout } from '@/components/ui/split-layout';
import { TabScreen } from '@/components/ui/tab-screen';
import { Touchable } from '@/components/ui/touchable';
import { useCreditBalance } from '@/lib/credits/use-credits';
import { useLocale } from '@/lib/i18n/use-locale';
import { useIsTablet } from '@/theme/use-theme';

export default function AccountScreen() {
  const { t } = useLocale();
  const balance = useCreditBalance();
  const isTablet = useIsTablet();
  const cards = (
    <>
      <CurrentPlanCard />
      {isTablet && balance !== undefined && (
        <Touchable onPress={() => router.navigate('/credits')}>
          <BalanceCard balance={balance} />
        </Touchable>
      )}
    </>
  );
  const menu = (
    <>
      <List bordered>
        <ListRow
          icon={Coins}
          title={t('credits.title')}
          subtitle={balance === undefined ? null : t('credits.available', { count: balance })}
          onPress={() => router.navigate('/credits')}
        />
        <FleetAccountRow />
        <SyncStatusRow />
        <ListRow
          icon={Settings}
          title={t('settings.title')}
          subtitle={t('settings.summary')}
          onPress={() => router.navigate('/settings')}
        />
      </List>
      <SignOutButton />
    </>
  );
  return (
    <TabScreen title={t('common.tabs.account')}>
      <AccountIdentity />
      <SplitLayout primary={cards} secondary={menu} />
      {isTablet && <CreditLedger />}
    </TabScreen>
  );
}
