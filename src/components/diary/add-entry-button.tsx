import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/components/ui/button';
import { buildNewEntryHref } from '@/lib/diary/entry-draft';
import { useLocale } from '@/lib/i18n/use-locale';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

export function AddEntryButton({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useLocale();
  return (
    <Button
      label={t('diary.addEntry')}
      icon={Plus}
      onPress={() => router.navigate(buildNewEntryHref(vehicle.id))}
    />
  );
}
