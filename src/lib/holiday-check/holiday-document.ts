import type { HolidayCheckResult, RecallCheck } from '@/lib/api/generated';
import { buildIssueBlocks, formatModelFacts } from '@/lib/common-issues/presentation';
import { buildListSection } from '@/lib/documents/blocks';
import type { DocumentBlock, ShareableDocument } from '@/lib/documents/document';
import type { Locale } from '@/lib/i18n/locale';
import { formatDueLimits } from '@/lib/maintenance/format-due';
import { buildRecallDocument } from '@/lib/recalls/recall-document';

import type { DueTask } from './use-due-tasks';
import { getHolidayVerdict } from './verdict';

interface HolidayReport {
  result: HolidayCheckResult;
  openRecallCheck: RecallCheck | null;
  repairedCount: number;
  dueTasks: DueTask[];
  checklistBlocks: DocumentBlock[];
}

function buildIssueSection({ commonIssues }: HolidayCheckResult, locale: Locale): DocumentBlock[] {
  if (!commonIssues?.result)
    return [{ type: 'notice', text: locale.t('holidayCheck.issuesNotChecked') }];
  return [
    { type: 'heading', text: locale.t('research.kinds.common_issues') },
    ...commonIssues.result.issues.flatMap((issue) => buildIssueBlocks(issue, locale)),
    { type: 'notice', text: locale.t('commonIssues.disclaimer') },
  ];
}

export function buildHolidayDocument(
  { result, openRecallCheck, repairedCount, dueTasks, checklistBlocks }: HolidayReport,
  locale: Locale,
): ShareableDocument {
  const { t } = locale;
  const verdict = getHolidayVerdict(openRecallCheck, dueTasks.length, locale);
  const taskLines = dueTasks.map((task) => `${task.title}: ${formatDueLimits(task, locale)}`);
  const recallBlocks: DocumentBlock[] = openRecallCheck
    ? buildRecallDocument(result.vehicle, openRecallCheck, locale).blocks
    : [{ type: 'notice', text: t('holidayCheck.recallsNotChecked') }];
  if (repairedCount > 0) {
    recallBlocks.unshift({
      type: 'notice',
      text: t('holidayCheck.repairedRecalls', { count: repairedCount }),
    });
  }
  return {
    title: t('research.kinds.holiday'),
    subtitle: formatModelFacts(result.vehicle),
    blocks: [
      { type: 'figures', items: [{ label: t('holidayCheck.heading'), value: verdict.title }] },
      ...buildListSection(t('holidayCheck.parts.dueTasks'), taskLines),
      { type: 'heading', text: t('holidayCheck.parts.recalls') },
      ...recallBlocks,
      ...buildIssueSection(result, locale),
      ...checklistBlocks,
    ],
  };
}
