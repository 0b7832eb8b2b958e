import { router } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import User from 'lucide-react-native/icons/user';

import { SignOutButton } from '@/components/account/sign-out-button';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { TabScreen } from '@/components/ui/tab-screen';
import { useAccount } from '@/lib/auth/use-account';
import { useLocale } from '@/lib/i18n/use-locale';

export default function AccountScreen() {
  const { t } = useLocale();
  const account = useAccount();
  return (
    <TabScreen title={t('common.tabs.account')} width="form">
      <List bordered>
        <ListRow icon={User} title={account.email} />
        <ListRow icon={Coins} title={t('credits.title')} onPress={() => router.push('/credits')} />
      </List>
      <SignOutButton />
    </TabScreen>
  );
}
