import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import { useEffect } from 'react';

import { Badge } from '@/components/ui/badge';
import { ResultHeadline } from '@/components/ui/result-headline';
import type { Recall, RecallCheck } from '@/lib/api/generated';
import { useCurrentTime } from '@/lib/dates/use-current-time';
import { playSuccessHaptic } from '@/lib/feedback/haptics';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatRecallVerdict, getRecallVerdict } from '@/lib/recalls/verdict';
import { formatMakeModelYear, type MakeModelYear } from '@/lib/vehicle-names/make-model-year';

import { AllClearCard } from './all-clear-card';

const MAX_RECENT_AGE_MS = 60_000;

interface RecallVerdictProps {
  car: MakeModelYear;
  vehicleId: string | undefined;
  check: RecallCheck;
  openRecalls: Recall[];
  isFetching: boolean;
}

function selectAppearance(check: RecallCheck) {
  const verdict = getRecallVerdict(check);
  if (verdict === 'clear') return { icon: ShieldCheck, status: 'success' } as const;
  if (verdict !== 'found') return { icon: ShieldQuestionMark, status: 'neutral' } as const;
  const isUrgent = check.recalls.some((recall) => recall.doNotDrive);
  return { icon: ShieldAlert, status: isUrgent ? 'danger' : 'warning' } as const;
}

export function RecallVerdict({
  car,
  vehicleId,
  check,
  openRecalls,
  isFetching,
}: RecallVerdictProps) {
  const locale = useLocale();
  const { t, formatDate } = locale;
  const ageMs = useCurrentTime(MAX_RECENT_AGE_MS).getTime() - Date.parse(check.checkedAt);
  const checkTime =
    ageMs < MAX_RECENT_AGE_MS
      ? t('recalls.checkedJustNow')
      : t('recalls.checkedAt', { time: formatDate(check.checkedAt, 'dateTime') });
  const count = check.recalls.length;
  const repairedCount = count - openRecalls.length;
  const title = formatRecallVerdict(check, locale);
  const subtitleParts = [formatMakeModelYear(car), isFetching ? t('recalls.checking') : checkTime];
  useEffect(() => playSuccessHaptic(), []);
  if (getRecallVerdict(check) === 'clear') {
    return <AllClearCard vehicleId={vehicleId} title={title} subtitle={subtitleParts.join('\n')} />;
  }

  return (
    <ResultHeadline
      {...selectAppearance({ ...check, recalls: openRecalls })}
      title={title}
      subtitle={subtitleParts.join(' · ')}
    >
      {repairedCount > 0 && (
        <Badge status="success" label={t('recalls.repair.progress', { repairedCount, count })} />
      )}
    </ResultHeadline>
  );
}
