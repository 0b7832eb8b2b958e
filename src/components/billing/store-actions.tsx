import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { openStorePage } from '@/lib/billing/store-links';
import type { Checkout } from '@/lib/billing/use-billing';
import { useLocale } from '@/lib/i18n/use-locale';
import { useServices } from '@/services/services';

/** The restore button and the legal links that the stores require beside a subscription offer. */
export function StoreActions({ checkout }: { checkout: Checkout }) {
  const { t } = useLocale();
  const { store } = useServices().billing;
  return (
    <Column>
      <Button
        label={t('billing.restore')}
        icon={RotateCcw}
        variant="secondary"
        compact
        disabled={checkout.isPending}
        loading={checkout.isPending && checkout.variables === 'restore'}
        onPress={() => checkout.mutate('restore')}
      />
      <Row gap="none" justify="center" wrap>
        <Button
          label={t('billing.termsOfUse')}
          variant="plain"
          compact
          onPress={() => openStorePage(store, 'terms')}
        />
        <Button
          label={t('privacy.title')}
          variant="plain"
          compact
          onPress={() => router.navigate('/privacy')}
        />
      </Row>
    </Column>
  );
}
