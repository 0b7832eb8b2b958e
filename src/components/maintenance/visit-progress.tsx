import { View } from 'react-native';

import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

const STEPS = ['proposed', 'booked', 'done'] as const;

export function VisitProgress({ currentStep }: { currentStep: (typeof STEPS)[number] }) {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <Row aria-hidden gap="xs">
      {STEPS.map((step, index) => (
        <Column key={step} gap="xs" grow>
          <View style={[styles.bar, index <= STEPS.indexOf(currentStep) && styles.reachedBar]} />
          <Text variant="captionMedium" tone={step === currentStep ? 'default' : 'muted'}>
            {t(`maintenance.steps.${step}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { height: spacing.xs, borderRadius: radius.full, backgroundColor: colors.fillStrong },
  reachedBar: { backgroundColor: colors.info.solid },
}));
