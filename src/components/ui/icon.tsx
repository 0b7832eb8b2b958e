import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { iconSizes } from '@/theme/sizes';
import { type Tone, useToneColor } from '@/theme/use-theme';

interface IconProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof iconSizes;
}

export function Icon({ icon: Glyph, tone = 'default', size = 'medium' }: IconProps) {
  const color = useToneColor(tone);
  return (
    <View aria-hidden>
      <Glyph color={color} size={iconSizes[size]} />
    </View>
  );
}
