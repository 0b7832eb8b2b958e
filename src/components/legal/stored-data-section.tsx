import { List } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { DATA_CATEGORIES } from '@/lib/legal/privacy-notice';

import { DisclosureRow } from './disclosure-row';

export function StoredDataSection() {
  const { t } = useLocale();
  return (
    <Section title={t('privacy.storedTitle')}>
      <List bordered>
        {DATA_CATEGORIES.map(({ id, icon, legalBasis }) => (
          <DisclosureRow
            key={id}
            icon={icon}
            title={t(`privacy.categories.${id}.title`)}
            subtitle={t(`privacy.categories.${id}.summary`)}
          >
            <Text variant="small">{t(`privacy.categories.${id}.details`)}</Text>
            <Text variant="caption" tone="muted">
              {t(`privacy.legalBases.${legalBasis}`)}
            </Text>
          </DisclosureRow>
        ))}
      </List>
    </Section>
  );
}
