import type { Tone } from '@/theme/use-theme';

import { Column } from './column';
import { Text } from './text';

interface KeyFigureProps {
  label: string;
  value: string;
  size?: 'medium' | 'large';
  tone?: Tone;
  align?: 'flex-end';
}

export function KeyFigure({ label, value, size = 'medium', tone, align }: KeyFigureProps) {
  return (
    <Column align={align} accessible role="group" aria-label={`${label}: ${value}`}>
      <Text
        variant={size === 'large' ? 'label' : 'caption'}
        tone={tone === 'onArtwork' ? tone : 'muted'}
      >
        {label}
      </Text>
      <Text variant={size === 'large' ? 'figureLarge' : 'figure'} tone={tone}>
        {value}
      </Text>
    </Column>
  );
}
