import { router } from 'expo-router';

import { RecallWarnings } from '@/components/recalls/recall-warnings';
import { ResultScreen } from '@/components/research/result-screen';
import { Notice } from '@/components/ui/notice';
import type { HolidayCheckResult, ResearchRecord } from '@/lib/api/generated';
import { buildChecklistBlocks, countProgress } from '@/lib/checklists/checklist';
import { buildHolidayDocument } from '@/lib/holiday-check/holiday-document';
import { useDueTasks } from '@/lib/holiday-check/use-due-tasks';
import { useTripChecklist } from '@/lib/holiday-check/use-trip-checklist';
import { getHolidayVerdict } from '@/lib/holiday-check/verdict';
import { useLocale } from '@/lib/i18n/use-locale';
import { useOpenRecalls } from '@/lib/recalls/repairs';
import { DEFAULT_APPEARANCE } from '@/lib/vehicles/appearance';
import { getModelName } from '@/lib/vehicles/names';
import { useVehicle } from '@/lib/vehicles/use-vehicles';

import { DueTaskSection } from './due-task-section';
import { HolidayBanner } from './holiday-banner';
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
  const recalls = result.recallCheck?.recalls ?? [];
  const openRecalls = useOpenRecalls(recalls, vehicle?.id);
  const repairedCount = recalls.length - openRecalls.length;
  const { sections, checklist } = useTripChecklist(research.vehicleId);
  const openRecallCheck = result.recallCheck && { ...result.recallCheck, recalls: openRecalls };
  const { checkedCount, itemCount } = countProgress(sections, checklist.entries);
  const repeatAction = {
    label: t('holidayCheck.repeat'),
    onPress: () => router.replace(`/holiday-check?vehicleId=${research.vehicleId}`),
  };

  function buildDocument() {
    const checklistBlocks = buildChecklistBlocks(sections, checklist.entries, locale);
    return buildHolidayDocument(
      { result, openRecallCheck, repairedCount, dueTasks, checklistBlocks },
      locale,
    );
  }

  const header = (
    <>
      <HolidayBanner
        vehicle={vehicle ?? DEFAULT_APPEARANCE}
        {...getHolidayVerdict(openRecallCheck, dueTasks.length, locale)}
        subtitle={`${getModelName(result.vehicle)} · ${formatDate(research.createdAt)}`}
      />
      <RecallWarnings recalls={openRecalls} />
      {result.commonIssuesErrorCode !== null && (
        <Notice
          status="warning"
          title={t('holidayCheck.issuesNotChecked')}
          message={`${t(`errors.${result.commonIssuesErrorCode}`)} ${t('holidayCheck.notCharged')}`}
        />
      )}
    </>
  );
  const findings = (
    <>
      {vehicle && <DueTaskSection vehicle={vehicle} />}
      <OpenRecallSection
        openRecallCheck={openRecallCheck}
        repairedCount={repairedCount}
        vehicleId={vehicle?.id}
      />
    </>
  );
  return (
    <ResultScreen
      research={research}
      buildDocument={buildDocument}
      primaryAction={vehicle ? repeatAction : undefined}
    >
      <HolidayLayout
        header={header}
        views={{
          findings: { figure: String(dueTasks.length + openRecalls.length), content: findings },
          issues: {
            figure: String(result.commonIssues?.result?.issues.length ?? '–'),
            content: <KnownIssueSection result={result} />,
          },
          checklist: {
            figure: `${checkedCount}/${itemCount}`,
            content: <TripChecklist vehicleId={research.vehicleId} />,
          },
        }}
      />
    </ResultScreen>
  );
}
