import { haversineKm, KM_PER_DEGREE, type Point } from '@storm-alert/domain';
import { TOWNS, type Town } from '@storm-alert/domain/towns';

export function nearestTown(point: Point): { town: Town; distanceKm: number } {
  let nearest = { town: TOWNS[0]!, distanceKm: Infinity };
  for (const town of TOWNS) {
    // Most towns are ruled out by their latitude alone.
    if (Math.abs(town.lat - point.lat) * KM_PER_DEGREE >= nearest.distanceKm) continue;
    const distanceKm = haversineKm(point, town);
    if (distanceKm < nearest.distanceKm) nearest = { town, distanceKm };
  }
  return nearest;
}
