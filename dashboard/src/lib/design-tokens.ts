import { artworkColors, themes } from '@/theme/colors';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';

/** Turns { danger: { fill } } into { '<prefix>-danger-fill': fill }. */
function flattenTokens(prefix: string, tokens: object): Record<string, string> {
  const entries = Object.entries(tokens).flatMap(([key, value]) => {
    const name = `${prefix}-${key.replace(/[A-Z]/g, '-$&').toLowerCase()}`;
    return typeof value === 'object' ? Object.entries(flattenTokens(name, value)) : [[name, value]];
  });
  return Object.fromEntries(entries);
}

/** Declares the app's tokens as CSS variables, such as --color-text-muted and --space-lg. */
export function applyDesignTokens({ style }: HTMLElement): void {
  const darkColors = flattenTokens('--color', themes.dark);
  for (const [name, lightColor] of Object.entries(flattenTokens('--color', themes.light))) {
    style.setProperty(name, `light-dark(${lightColor}, ${darkColors[name]})`);
  }
  for (const [name, color] of Object.entries(flattenTokens('--artwork', artworkColors))) {
    style.setProperty(name, color);
  }
  const lengths = { ...flattenTokens('--space', spacing), ...flattenTokens('--radius', radius) };
  for (const [name, length] of Object.entries(lengths)) style.setProperty(name, `${length}px`);
}
