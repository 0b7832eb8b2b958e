import { Column } from '@/components/ui/column';
import { List } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { DATA_RECIPIENTS } from '@/lib/legal/privacy-notice';

import { DisclosureRow } from './disclosure-row';

const REGIONS = ['germany', 'europe', 'usa'] as const;

export function RecipientsSection() {
  const { t } = useLocale();
  return (
    <Section title={t('privacy.recipientsTitle')}>
      {REGIONS.map((region) => (
        <Column key={region} gap="sm">
          <Text role="heading" variant="label" tone="muted">
            {t(`privacy.regions.${region}`)}
          </Text>
          <List bordered>
            {DATA_RECIPIENTS.filter((recipient) => recipient.region === region).map(
              ({ id, icon }) => (
                <DisclosureRow
                  key={id}
                  icon={icon}
                  title={t(`privacy.recipients.${id}.title`)}
                  subtitle={t(`privacy.recipients.${id}.summary`)}
                >
                  <Text variant="small">{t(`privacy.recipients.${id}.details`)}</Text>
                </DisclosureRow>
              ),
            )}
          </List>
        </Column>
      ))}
      <Text variant="caption" tone="muted">
        {t('privacy.transfers')}
      </Text>
    </Section>
  );
}
