const MAX_BLACK_CHANNEL_VALUE = 56;

function parseChannels(colorHex: string): number[] {
  return [1, 3, 5].map(index => parseInt(colorHex.slice(index, index + 2), 16));
}

export function isNearBlack(colorHex: string): boolean {
  return Math.max(...parseChannels(colorHex)) <= MAX_BLACK_CHANNEL_VALUE;
}

/** `colorHex` is `#RRGGBB`, and `opacity` is from 0 to 1. */
export function applyOpacity(colorHex: string, opacity: number): string {
  return `rgba(${parseChannels(colorHex).join(', ')}, ${opacity})`;
}
