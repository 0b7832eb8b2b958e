import { StyleSheet } from 'react-native';

import { AdviceList } from '@/components/research/advice-list';
import { AiBadge } from '@/components/research/ai-badge';
import { Column } from '@/components/ui/column';
import { List } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { SplitLayout } from '@/components/ui/split-layout';
import { Text } from '@/components/ui/text';
import type { WarningLight } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { formatCostRange } from '@/lib/research/format-cost-range';
import { spacing } from '@/theme/spacing';
import { useIsWideTablet } from '@/theme/use-theme';

import { UrgencyCard } from './urgency-card';

export function LightDetails({ light }: { light: WarningLight }) {
  const locale = useLocale();
  const { t } = locale;
  const isWideTablet = useIsWideTablet();
  return (
    <SplitLayout
      stacked={!isWideTablet}
      primary={
        <>
          <UrgencyCard light={light} />
          <Text>{light.meaning}</Text>
        </>
      }
      secondary={
        <>
          {light.nextSteps.length > 0 && (
            <Section title={t('warningLight.nextSteps')} gap="none">
              <AdviceList items={light.nextSteps} />
            </Section>
          )}
          {light.causes.length > 0 && (
            <Section
              title={t('warningLight.causes')}
              accessory={<AiBadge content="estimate" />}
              gap="none"
            >
              <List>
                {light.causes.map(({ description, repairCost }, index) => (
                  <Row key={index} gap="md" style={styles.cause}>
                    <Text grow>{description}</Text>
                    {repairCost && (
                      <Column>
                        <Text variant="figure">{formatCostRange(repairCost, locale)}</Text>
                      </Column>
                    )}
                  </Row>
                ))}
              </List>
            </Section>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ cause: { paddingVertical: spacing.md } });
