import Constants from 'expo-constants';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/column';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/lib/i18n/use-locale';
import { spacing } from '@/theme/spacing';

export function AppVersion() {
  const { t } = useLocale();
  return (
    <Column accessible align="center" style={styles.container}>
      <Text variant="figure" style={styles.logo}>
        RADSTAND
      </Text>
      <Text variant="caption" tone="muted">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.lg },
  logo: { letterSpacing: 4 },
});
