import { router } from 'expo-router';

import { RecallWarnings } from '@/components/recalls/recall-warnings';
import { ResultScreen } from '@/components/research/result-screen';
import { Notice } from '@/components/ui/notice';
import { ResultHeadline } from '@/components/ui/result-headline';
import type { HolidayCheckResult, ResearchRecord } from '@/lib/api/generated';
import { buildChecklistBlocks } from '@/lib/checklists/checklist';
import { buildHolidayDocument } from '@/lib/holiday-check/holiday-document';
import { useDueTasks } from '@/lib/holiday-check/use-due-tasks';
import { useTripChecklist } from '@/lib/holiday-check/use-trip-checklist';
import { getHolidayVerdict } from '@/lib/holiday-check/verdict';
import { useLocale } from '@/lib/i18n/use-locale';
import { useOpenRecalls } from '@/lib/recalls/repairs';
import { KIND_ICONS } from '@/lib/research/kind-icons';
import { getModelName } from '@/lib/vehicles/names';
import { useVehicle } from '@/lib/vehicles/use-vehicles';

import { DueTaskSection } from './due-task-section';
import { HolidayLayout } from './holiday-layout';
import { KnownIssueSection } from './known-issue-section';
import { OpenRecallSection } from './open-recall-section';
import { TripChecklist } from './trip-checklist';

interface HolidayResultScreenProps {
  research: ResearchRecord;
  result: HolidayCheckResult;
}

export function HolidayResultScreen({ research, result }: HolidayResultScreenProps) {
  const locale = useLocale();
  const { t, formatDate } = locale;
  const vehicle = useVehicle(research.vehicleId);
  const dueTasks = useDueTasks(vehicle);
  const openRecalls = useOpenRecalls(result.recallCheck?.recalls ?? [], vehicle?.id);
  const { sections, checklist } = useTripChecklist(research.vehicleId);
  const openRecallCheck = result.recallCheck && { ...result.recallCheck, recalls: openRecalls };
  const checkTime = t('recalls.checkedAt', { time: formatDate(research.createdAt) });
  const repeatAction = {
    label: t('holidayCheck.repeat'),
    onPress: () => router.replace(`/holiday-check?vehicleId=${research.vehicleId}`),
  };

  function buildDocument() {
    const checklistBlocks = buildChecklistBlocks(sections, checklist.entries, locale);
    return buildHolidayDocument({ result, openRecallCheck, dueTasks, checklistBlocks }, locale);
  }

  const findings = (
    <>
      {vehicle && <DueTaskSection vehicle={vehicle} />}
      <OpenRecallSection openRecallCheck={openRecallCheck} vehicleId={vehicle?.id} />
    </>
  );
  return (
    <ResultScreen
      research={research}
      buildDocument={buildDocument}
      primaryAction={vehicle ? repeatAction : undefined}
    >
      <ResultHeadline
        icon={KIND_ICONS.holiday}
        {...getHolidayVerdict(openRecallCheck, dueTasks.length, locale)}
        subtitle={`${getModelName(result.vehicle)} · ${checkTime}`}
      />
      <RecallWarnings recalls={openRecalls} />
      {result.commonIssuesErrorCode !== null && (
        <Notice
          status="warning"
          title={t('holidayCheck.issuesNotCharged')}
          message={t(`errors.${result.commonIssuesErrorCode}`)}
        />
      )}
      <HolidayLayout
        findings={findings}
        issues={<KnownIssueSection result={result} />}
        checklist={<TripChecklist vehicleId={research.vehicleId} />}
      />
    </ResultScreen>
  );
}
