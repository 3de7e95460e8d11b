function channelsOf(hex: string): number[] {
  return [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
}

/** Takes `#RRGGBB`. */
export function translucent(hex: string, opacity: number): string {
  return `rgba(${channelsOf(hex).join(', ')}, ${opacity})`;
}

/** `share` of the way from one `#RRGGBB` to another. */
export function blend(from: string, to: string, share: number): string {
  const target = channelsOf(to);
  const mixed = channelsOf(from).map((own, at) => Math.round(own + (target[at]! - own) * share));
  return `rgb(${mixed.join(', ')})`;
}
