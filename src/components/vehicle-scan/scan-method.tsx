import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Backdrop } from '@/components/artwork/backdrop';
import { AddMethod } from '@/components/garage/add-method';
import { AnalysisDrawing } from '@/components/research/analysis-drawing';
import { CreditCostBadge } from '@/components/research/credit-cost-badge';
import { useLocale } from '@/lib/i18n/use-locale';
import { KIND_ICONS } from '@/lib/research/kind-icons';
import { usePaidAction } from '@/lib/research/use-paid-action';
import { artworkColors } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

export function ScanMethod() {
  const { t } = useLocale();
  const runPaidAction = usePaidAction();
  return (
    <AddMethod
      icon={KIND_ICONS.scan}
      title={t('vehicleScan.method.title')}
      description={t('vehicleScan.method.description')}
      badge={<CreditCostBadge />}
      onPress={() => runPaidAction(() => router.navigate('/vehicle-scan?purpose=add-vehicle'))}
    >
      <View style={styles.picture}>
        <Backdrop color={artworkColors.blueBackdrop} horizon={0.8} />
        <AnalysisDrawing kind="scan" />
      </View>
    </AddMethod>
  );
}

const styles = StyleSheet.create({
  picture: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderRadius: radius.base,
    overflow: 'hidden',
  },
});
