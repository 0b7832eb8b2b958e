import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { Button } from '@/components/ui/button';
import { useLocale } from '@/lib/i18n/use-locale';

export function InviteButton() {
  const { t } = useLocale();
  return (
    <Button
      label={t('fleet.members.invite')}
      icon={UserPlus}
      onPress={() => router.navigate('/fleet/members/invite')}
    />
  );
}
