import { CreditBadge } from '@/components/credits/credit-badge';
import { TabScreen } from '@/components/ui/tab-screen';
import { useLocale } from '@/lib/i18n/use-locale';

export default function GarageScreen() {
  const { t } = useLocale();
  return (
    <TabScreen title={t('common.tabs.garage')} actions={<CreditBadge />}>
      {null}
    </TabScreen>
  );
}
