import { Notice } from '@/components/ui/notice';
import { useLocale } from '@/lib/i18n/use-locale';

export function LateRecordNotice({ unassignedAt }: { unassignedAt: string | null }) {
  const { t, formatDate } = useLocale();
  if (unassignedAt === null) return null;
  return (
    <Notice
      status="warning"
      title={t('fleet.late.badge')}
      message={t('fleet.late.message', { date: formatDate(unassignedAt) })}
    />
  );
}
