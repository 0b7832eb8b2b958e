import { Text } from '@/components/ui/text';
import type { RecallCheck } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';

import { VinNotice } from './vin-notice';

const FIRST_KBA_YEAR = 2004;

interface RecallFootnotesProps {
  year: number;
  vehicleId: string | undefined;
  check: RecallCheck;
}

export function RecallFootnotes({ year, vehicleId, check }: RecallFootnotesProps) {
  const { t, formatDate } = useLocale();
  const { recognizedMake: make, recognizedModel: model } = check;
  return (
    <>
      {year <= FIRST_KBA_YEAR && (
        <Text variant="small">{t('recalls.coverageNote', { year: FIRST_KBA_YEAR })}</Text>
      )}
      <VinNotice vehicleId={vehicleId} />
      {make !== null && model !== null && (
        <Text variant="caption" tone="muted">
          {t('recalls.scopeNote', { make, model })}
        </Text>
      )}
      <Text variant="caption" tone="muted">
        {t('recalls.attribution', { date: formatDate(check.checkedAt) })}
      </Text>
    </>
  );
}
