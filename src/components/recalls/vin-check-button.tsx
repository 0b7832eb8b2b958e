import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';

import { Button } from '@/components/ui/button';
import type { RecallCheck } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { openWebPage } from '@/lib/links';

const KBA_SEARCH_URL = 'https://www.kba-online.de/rrdb/buerger/';

interface VinCheckButtonProps {
  make: string;
  check: RecallCheck;
}

/** The KBA has no VIN search, so its page gets a different label. */
export function VinCheckButton({ make, check }: VinCheckButtonProps) {
  const { t } = useLocale();
  const label = check.manufacturerUrl
    ? t('recalls.checkVin', { make: check.recognizedMake ?? make })
    : t('recalls.openKba');
  return (
    <Button
      label={label}
      trailingIcon={ArrowUpRight}
      onPress={() => openWebPage(check.manufacturerUrl ?? KBA_SEARCH_URL)}
    />
  );
}
