import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { RecallCheck } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';

const FIRST_KBA_YEAR = 2004;

export function RecallFootnotes({ year, check }: { year: number; check: RecallCheck }) {
  const { t, formatDate } = useLocale();
  const { recognizedMake: make, recognizedModel: model } = check;
  return (
    <>
      {year <= FIRST_KBA_YEAR && (
        <Notice status="info" message={t('recalls.coverageNote', { year: FIRST_KBA_YEAR })} />
      )}
      <Notice message={t('recalls.vinNotice')} />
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
