import { themes } from './colors';
import { parseColorChannels } from './mix-colors';

const WCAG_CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

function computeLuminance(color: string) {
  return parseColorChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
    .reduce((sum, value, index) => sum + value * WCAG_CHANNEL_WEIGHTS[index]!, 0);
}

function computeContrast(textColor: string, backgroundColor: string) {
  const luminances = [computeLuminance(textColor), computeLuminance(backgroundColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('%s theme', (themeName) => {
  it.each(['neutral', 'success', 'warning', 'danger', 'info'] as const)(
    'gives %s text WCAG AA contrast on its fill',
    (status) => {
      const { text, fill } = themes[themeName][status];

      expect(computeContrast(text, fill)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
