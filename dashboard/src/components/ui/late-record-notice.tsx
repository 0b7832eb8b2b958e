import { useLocale } from '~/lib/preferences';

import { Notice } from './notice';

export function LateRecordNotice({ unassignedAt }: { unassignedAt: string | null }) {
  const { t, formatDate } = useLocale();
  if (!unassignedAt) return null;
  return (
    <Notice
      status="warning"
      message={t('fleet.late.message', { date: formatDate(unassignedAt) })}
    />
  );
}
