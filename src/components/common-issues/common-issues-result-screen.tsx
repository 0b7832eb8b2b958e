import Lightbulb from 'lucide-react-native/icons/lightbulb';

import { AdviceList } from '@/components/research/advice-list';
import { AiBadge } from '@/components/research/ai-badge';
import { AiNotice } from '@/components/research/ai-notice';
import { ResultScreen } from '@/components/research/result-screen';
import { List } from '@/components/ui/list';
import { ResultHeadline } from '@/components/ui/result-headline';
import { Section } from '@/components/ui/section';
import { SplitLayout } from '@/components/ui/split-layout';
import { Text } from '@/components/ui/text';
import type { CommonIssuesResult, ResearchRecord } from '@/lib/api/generated';
import {
  buildCommonIssuesDocument,
  buildReliabilityBadge,
  formatModelFacts,
} from '@/lib/common-issues/presentation';
import { useLocale } from '@/lib/i18n/use-locale';
import { openRecallCheck } from '@/lib/recalls/navigation';
import { KIND_ICONS } from '@/lib/research/kind-icons';
import { useVehicle } from '@/lib/vehicles/use-vehicles';

import { IssueDetails } from './issue-details';
import { IssueMileageChart } from './issue-mileage-chart';
import { ReliabilityScale } from './reliability-scale';

interface CommonIssuesResultScreenProps {
  research: ResearchRecord;
  result: CommonIssuesResult;
}

export function CommonIssuesResultScreen({ research, result }: CommonIssuesResultScreenProps) {
  const locale = useLocale();
  const { t } = locale;
  const vehicle = useVehicle(research.vehicleId);
  const overview = (
    <>
      <ResultHeadline
        icon={KIND_ICONS.common_issues}
        status={buildReliabilityBadge(result.reliability, locale).status}
        title={t('commonIssues.count', { count: result.issues.length })}
        subtitle={formatModelFacts(result.vehicle)}
      />
      <Text>{result.summary}</Text>
      <ReliabilityScale reliability={result.reliability} />
      <IssueMileageChart issues={result.issues} vehicleMileageKm={vehicle?.highestMileageKm} />
    </>
  );
  const details = (
    <>
      {result.issues.length > 0 && (
        <Section
          title={t('commonIssues.details')}
          accessory={<AiBadge content="estimate" />}
          gap="none"
        >
          <List>
            {result.issues.map((issue, index) => (
              <IssueDetails key={index} issue={issue} />
            ))}
          </List>
        </Section>
      )}
      {result.buyerAdvice.length > 0 && (
        <Section
          title={t('commonIssues.buyerAdvice')}
          accessory={<AiBadge content="text" />}
          gap="none"
        >
          <AdviceList items={result.buyerAdvice} icon={Lightbulb} />
        </Section>
      )}
    </>
  );
  return (
    <ResultScreen
      research={research}
      buildDocument={() => buildCommonIssuesDocument(result, locale)}
      primaryAction={{
        label: t('commonIssues.checkRecalls'),
        onPress: () => openRecallCheck(result.vehicle, vehicle?.id),
      }}
    >
      <SplitLayout primary={overview} secondary={details} />
      <AiNotice message={t('commonIssues.disclaimer')} />
    </ResultScreen>
  );
}
