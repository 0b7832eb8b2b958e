import { router } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useCanEditAudits } from '@/lib/audits/use-audits';
import { useLocale } from '@/lib/i18n/use-locale';

export function AuditsLockedNotice() {
  const { t } = useLocale();
  if (useCanEditAudits()) return null;
  return (
    <Notice
      icon={LockKeyhole}
      title={t('audits.locked.title')}
      message={t('audits.locked.description')}
    >
      <Button
        label={t('fleet.showPlans')}
        compact
        onPress={() => router.navigate('/credits?plan=business_pro')}
      />
    </Notice>
  );
}
