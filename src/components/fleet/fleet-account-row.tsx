import { router } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';

import { ListRow } from '@/components/ui/list-row';
import { useOrganization } from '@/lib/fleet/use-fleet';
import { useLocale } from '@/lib/i18n/use-locale';

export function FleetAccountRow() {
  const { t } = useLocale();
  const organization = useOrganization();
  return (
    <ListRow
      icon={Building2}
      title={t('fleet.title')}
      subtitle={
        organization
          ? `${organization.name} · ${t(`fleet.roles.${organization.role}`)}`
          : t('fleet.teaser')
      }
      onPress={() => router.navigate('/fleet')}
    />
  );
}
