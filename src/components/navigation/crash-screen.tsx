import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useLocale } from '@/lib/i18n/use-locale';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    // After a crash in the first render, the root layout has not hidden the splash screen.
    <View style={styles.screen} onLayout={() => SplashScreen.hide()}>
      <EmptyState
        icon={TriangleAlert}
        status="warning"
        title={t('common.crash.title')}
        description={t('common.crash.description')}
      >
        <Button label={t('common.retry')} onPress={retry} />
      </EmptyState>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, padding: spacing.lg, backgroundColor: colors.page },
}));
