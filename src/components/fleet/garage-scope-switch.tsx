import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { type GarageScope, useGarageScope } from '@/lib/fleet/garage-scope';
import { useLocale } from '@/lib/i18n/use-locale';
import { spacing } from '@/theme/spacing';

export function GarageScopeSwitch() {
  const { t } = useLocale();
  const { scope, setScope } = useGarageScope();
  return (
    <View style={styles.container}>
      <SegmentedControl<GarageScope>
        label={t('common.tabs.garage')}
        options={[
          { value: 'personal', label: t('fleet.personal') },
          { value: 'fleet', label: t('fleet.title') },
        ]}
        value={scope}
        onChange={setScope}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: spacing.sm } });
