const CHANNEL_OFFSETS = [1, 3, 5];

export function parseColorChannels(hexColor: string): number[] {
  return CHANNEL_OFFSETS.map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

/** Mixes two #rrggbb colors; a targetShare of 0 returns baseColor and 1 returns targetColor. */
export function mixColors(baseColor: string, targetColor: string, targetShare: number): string {
  const targetChannels = parseColorChannels(targetColor);
  const channels = parseColorChannels(baseColor).map((channel, index) =>
    Math.round(channel + (targetChannels[index]! - channel) * targetShare),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}
