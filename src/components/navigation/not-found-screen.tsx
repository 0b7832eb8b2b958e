import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useLocale } from '@/lib/i18n/use-locale';

/** For an unknown route, and for a route whose record does not exist. */
export function NotFoundScreen() {
  const { t } = useLocale();
  return (
    <Screen title="Radstand">
      <EmptyState
        icon={Signpost}
        title={t('common.notFound.title')}
        description={t('common.notFound.description')}
      >
        <Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
