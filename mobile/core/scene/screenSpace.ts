// Geometry in screen pixels, for deciding what has room.
import type { Viewport } from './group.ts';
import { worldPixel } from './view.ts';

export interface Pixel {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function screenOf({ bounds: [west, south, east, north], zoom }: Viewport): Box {
  const from = worldPixel({ lon: west, lat: north }, zoom);
  const to = worldPixel({ lon: east, lat: south }, zoom);
  return { left: from.x, top: from.y, right: to.x, bottom: to.y };
}

export function controlBoxes(viewport: Viewport): Box[] {
  if (!viewport.corners) return [];
  const screen = screenOf(viewport);
  const { topRight, bottomLeft } = viewport.corners;
  return [
    { ...screen, left: screen.right - topRight[0], bottom: screen.top + topRight[1] },
    { ...screen, right: screen.left + bottomLeft[0], top: screen.bottom - bottomLeft[1] },
  ];
}

export function boxAround({ x, y }: Pixel, width: number, height = width): Box {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

export function grown({ left, top, right, bottom }: Box, by: number): Box {
  return { left: left - by, top: top - by, right: right + by, bottom: bottom + by };
}

export function overlap(a: Box, b: Box): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

export function holds(outer: Box, { left, top, right, bottom }: Box): boolean {
  return left >= outer.left && right <= outer.right && top >= outer.top && bottom <= outer.bottom;
}

/** Whether a path of straight legs passes through the box. */
export function crosses(path: readonly Pixel[], box: Box): boolean {
  return path.slice(1).some((b, index) => {
    const a = path[index]!;
    const span = (from: number, to: number, low: number, high: number): number[] =>
      [(low - from) / (to - from), (high - from) / (to - from)].sort((s, t) => s - t);
    const [across, down] = [
      span(a.x, b.x, box.left, box.right),
      span(a.y, b.y, box.top, box.bottom),
    ];
    return Math.max(0, across[0]!, down[0]!) <= Math.min(1, across[1]!, down[1]!);
  });
}
