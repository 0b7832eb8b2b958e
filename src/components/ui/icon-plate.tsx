import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import type { Status } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { useColors } from '@/theme/use-theme';

import { Icon } from './icon';

interface IconPlateProps {
  icon: LucideIcon;
  status?: Status;
  /** A rounded square for rows, or a large circle that leads a result. */
  size?: 'row' | 'large';
}

export function IconPlate({ icon, status = 'neutral', size = 'row' }: IconPlateProps) {
  const colors = useColors();
  return (
    <View style={[styles.plate, styles[size], { backgroundColor: colors[status].fill }]}>
      <Icon
        icon={icon}
        tone={status === 'neutral' ? 'default' : status}
        size={size === 'row' ? 'medium' : 'huge'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { alignItems: 'center', justifyContent: 'center' },
  row: { width: 40, height: 40, borderRadius: radius.base },
  large: { width: 56, height: 56, borderRadius: radius.full },
});
