import {
  KM_PER_DEGREE,
  kmPerDegreeLon,
  offsetByKm,
  RADIANS_PER_DEGREE,
  type Point,
  type StormCell,
} from '@storm-alert/domain';

/** Where a line from the centroid along the heading last leaves the outline. */
export function frontOf({ polygon, centroidLat, centroidLon, directionDeg }: StormCell): Point {
  const east = Math.sin(directionDeg * RADIANS_PER_DEGREE);
  const north = Math.cos(directionDeg * RADIANS_PER_DEGREE);
  const kmPerLon = kmPerDegreeLon(centroidLat);
  const ring = polygon.coordinates[0]!.map(([lon, lat]) => {
    const [x, y] = [(lon - centroidLon) * kmPerLon, (lat - centroidLat) * KM_PER_DEGREE];
    return { ahead: x * east + y * north, aside: x * north - y * east };
  });
  let km = 0;
  ring.slice(1).forEach((b, index) => {
    const a = ring[index]!;
    if (a.aside > 0 !== b.aside > 0)
      km = Math.max(km, a.ahead + ((b.ahead - a.ahead) * a.aside) / (a.aside - b.aside));
  });
  return offsetByKm({ lat: centroidLat, lon: centroidLon }, km * east, km * north);
}
