import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { useLocale } from '@/lib/i18n/use-locale';

import { Footnote } from './footnote';

export function PhotoPrivacyNote() {
  const { t } = useLocale();
  return <Footnote icon={ShieldCheck} text={t('research.photosDiscarded')} />;
}
