import Share from 'lucide-react-native/icons/share';

import { IconButton } from '@/components/ui/icon-button';
import type { RecallCheck } from '@/lib/api/generated';
import { useShareDocument } from '@/lib/documents/use-share-document';
import { useLocale } from '@/lib/i18n/use-locale';
import { buildRecallDocument } from '@/lib/recalls/recall-document';
import type { MakeModelYear } from '@/lib/vehicle-names/make-model-year';

export function ShareRecallsButton({ car, check }: { car: MakeModelYear; check: RecallCheck }) {
  const locale = useLocale();
  const share = useShareDocument(() => buildRecallDocument(car, check, locale));
  return (
    <IconButton
      icon={Share}
      label={locale.t('common.share')}
      onPress={() => share.mutate('text')}
    />
  );
}
