import simplify from 'simplify-js';

interface Vertex {
  x: number;
  y: number;
}

/** Chaikin's rounding: each side of a ring gives up its first and last quarter. */
function cutCorners(ring: readonly Vertex[]): Vertex[] {
  const cut: Vertex[] = [];
  ring.forEach((a, index) => {
    const b = ring[(index + 1) % ring.length]!;
    cut.push(
      { x: (3 * a.x + b.x) / 4, y: (3 * a.y + b.y) / 4 },
      { x: (a.x + 3 * b.x) / 4, y: (a.y + 3 * b.y) / 4 },
    );
  });
  return cut;
}

/** A traced ring with round corners and as few points as the tolerance allows. It is not closed. */
export function roundRing(ring: number[][], tolerance: number): Vertex[] {
  const round = cutCorners(cutCorners(ring.slice(1).map(([x, y]) => ({ x: x!, y: y! }))));
  return simplify([...round, round[0]!], tolerance, true).slice(1);
}
