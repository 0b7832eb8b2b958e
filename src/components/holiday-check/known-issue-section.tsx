import { IssueDetails } from '@/components/common-issues/issue-details';
import { AiBadge } from '@/components/research/ai-badge';
import { List } from '@/components/ui/list';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { HolidayCheckResult } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';

export function KnownIssueSection({ result }: { result: HolidayCheckResult }) {
  const { t, formatDate } = useLocale();
  const { commonIssues } = result;
  const title = t('research.kinds.common_issues');
  if (!commonIssues?.result) {
    return (
      <Section title={title}>
        <Notice message={t('holidayCheck.issuesSkipped')} />
      </Section>
    );
  }
  return (
    <Section title={title} accessory={<AiBadge content="estimate" />} gap="none">
      <List>
        {commonIssues.result.issues.map((issue, index) => (
          <IssueDetails key={index} issue={issue} />
        ))}
      </List>
      <Text variant="caption" tone="muted">
        {t('commonIssues.count', { count: commonIssues.result.issues.length })} ·{' '}
        {formatDate(commonIssues.createdAt)}
      </Text>
    </Section>
  );
}
