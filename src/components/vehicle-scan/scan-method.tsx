import { router } from 'expo-router';

import { AddMethod } from '@/components/garage/add-method';
import { CreditCostBadge } from '@/components/research/credit-cost-badge';
import { KIND_ICONS } from '@/components/research/kind-icons';
import { useLocale } from '@/lib/i18n/use-locale';
import { usePaidAction } from '@/lib/research/use-paid-action';

export function ScanMethod() {
  const { t } = useLocale();
  const runPaidAction = usePaidAction();
  return (
    <AddMethod
      icon={KIND_ICONS.scan}
      title={t('vehicleScan.method.title')}
      description={t('vehicleScan.method.description')}
      badge={<CreditCostBadge />}
      onPress={() => runPaidAction(() => router.push('/vehicle-scan?purpose=add-vehicle'))}
    />
  );
}
