import { Column } from '@/components/ui/column';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';

const RIGHTS = ['access', 'erasure', 'objection', 'complaint'] as const;

export function RightsSection() {
  const { t } = useLocale();
  return (
    <Section title={t('privacy.rightsTitle')}>
      {RIGHTS.map((right) => (
        <Column key={right}>
          <Text variant="bodyMedium">{t(`privacy.rights.${right}.title`)}</Text>
          <Text variant="small" tone="muted">
            {t(`privacy.rights.${right}.details`)}
          </Text>
        </Column>
      ))}
    </Section>
  );
}
