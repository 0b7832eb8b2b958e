import { router } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';

import { IconButton } from '@/components/ui/icon-button';
import { useCreditBalance } from '@/lib/credits/use-credits';
import { useLocale } from '@/lib/i18n/use-locale';

export function CreditBadge() {
  const { t } = useLocale();
  const balance = useCreditBalance();
  return (
    <IconButton
      icon={Coins}
      label={balance === undefined ? t('credits.title') : t('credits.count', { count: balance })}
      text={balance?.toString()}
      onPress={() => router.navigate('/credits')}
    />
  );
}
