import { router } from 'expo-router';

import { OperatorDetails } from '@/components/legal/operator-details';
import { PrivacySummaryCard } from '@/components/legal/privacy-summary-card';
import { RecipientsSection } from '@/components/legal/recipients-section';
import { RightsSection } from '@/components/legal/rights-section';
import { StoredDataSection } from '@/components/legal/stored-data-section';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SplitLayout } from '@/components/ui/split-layout';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { useLocale } from '@/lib/i18n/use-locale';
import { NOTICE_REVISION_DATE } from '@/lib/legal/privacy-notice';

export default function PrivacyScreen() {
  const { t, formatDate } = useLocale();
  const overview = (
    <>
      <PrivacySummaryCard />
      <StoredDataSection />
    </>
  );
  const controller = (
    <Section title={t('privacy.controllerTitle')}>
      <OperatorDetails
        fields={[
          'email',
          'dataProtectionOfficer',
          'supervisoryAuthority',
          'hostingProvider',
          'aiProvider',
          'mailProvider',
        ]}
      />
    </Section>
  );
  return (
    <Screen title={t('privacy.title')} width="wide">
      <SplitLayout primary={overview} secondary={<RecipientsSection />} />
      <SplitLayout primary={<RightsSection />} secondary={controller} />
      <Row justify="space-between">
        <Text variant="small" tone="muted">
          {t('privacy.revision', { date: formatDate(NOTICE_REVISION_DATE, 'longDate') })}
        </Text>
        <TextLink label={t('legal.imprint')} onPress={() => router.navigate('/imprint')} />
      </Row>
    </Screen>
  );
}
