import Flame from 'lucide-react-native/icons/flame';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';

import { Notice } from '@/components/ui/notice';
import type { Recall } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';

const WARNINGS = [
  { flag: 'doNotDrive', status: 'danger', icon: OctagonAlert },
  { flag: 'parkOutside', status: 'warning', icon: Flame },
] as const;

export function RecallWarnings({ recalls }: { recalls: Recall[] }) {
  const { t } = useLocale();
  return WARNINGS.filter(({ flag }) => recalls.some((recall) => recall[flag])).map(
    ({ flag, status, icon }) => (
      <Notice
        key={flag}
        status={status}
        icon={icon}
        title={t(`recalls.${flag}.title`)}
        message={t(`recalls.${flag}.message`)}
      />
    ),
  );
}
