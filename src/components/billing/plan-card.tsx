import { StyleSheet, View } from 'react-native';

import { Backdrop } from '@/components/artwork/backdrop';
import { VehicleDrawing } from '@/components/artwork/vehicle-drawing';
import { Column } from '@/components/ui/column';
import { KeyFigure } from '@/components/ui/key-figure';
import { Text } from '@/components/ui/text';
import type { Plan } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

import { PLAN_ARTWORK } from './plan-artwork';

export function PlanCard({ plan, description }: { plan: Plan; description?: string }) {
  const { t } = useLocale();
  const { drawing, paintColor, backdropColor } = PLAN_ARTWORK[plan];
  return (
    <View style={styles.card}>
      <Backdrop color={backdropColor} horizon={0.88} />
      <Column style={styles.text}>
        <KeyFigure
          label={t('billing.yourPlan')}
          value={t(`billing.plans.${plan}`)}
          size="large"
          tone="onArtwork"
        />
        {description !== undefined && (
          <Text variant="small" tone="onArtwork">
            {description}
          </Text>
        )}
      </Column>
      <VehicleDrawing name={drawing} paintColor={paintColor} style={styles.vehicle} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs, borderRadius: radius.base, overflow: 'hidden' },
  text: { padding: spacing.lg, paddingBottom: spacing.md },
  vehicle: { alignSelf: 'flex-end', width: 260, marginRight: spacing.xs },
});
