import { ShieldAlert, ShieldCheck, ShieldQuestionMark } from 'lucide-react-native';

import { Column } from '@/components/ui/column';
import { IconPlate } from '@/components/ui/icon-plate';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { Recall, RecallCheck } from '@/lib/api/generated';
import { useCurrentTime } from '@/lib/dates/use-current-time';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatRecallVerdict, getRecallVerdict } from '@/lib/recalls/verdict';
import { formatMakeModelYear, type MakeModelYear } from '@/lib/vehicle-names/make-model-year';

const JUST_NOW_MS = 60_000;

interface RecallVerdictProps {
  car: MakeModelYear;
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

export function RecallVerdict({ car, check, openRecalls, isFetching }: RecallVerdictProps) {
  const locale = useLocale();
  const { t, formatDate } = locale;
  const ageMs = useCurrentTime(JUST_NOW_MS).getTime() - Date.parse(check.checkedAt);
  const checkTime =
    ageMs < JUST_NOW_MS
      ? t('recalls.checkedJustNow')
      : t('recalls.checkedAt', { time: formatDate(check.checkedAt, 'dateTime') });
  return (
    <Row gap="lg">
      <IconPlate size="large" {...selectAppearance({ ...check, recalls: openRecalls })} />
      <Column grow>
        <Text role="heading" aria-live="polite" variant="title">
          {formatRecallVerdict(check, locale)}
        </Text>
        <Text variant="small" tone="muted">
          {formatMakeModelYear(car)} · {isFetching ? t('recalls.checking') : checkTime}
        </Text>
      </Column>
    </Row>
  );
}
