import type { Point } from '@storm-alert/domain';

export interface Fix extends Point {
  takenMs: number;
}

export function fixOf(location: {
  coords: { latitude: number; longitude: number };
  timestamp: number;
}): Fix {
  const { coords, timestamp } = location;
  return { lat: coords.latitude, lon: coords.longitude, takenMs: timestamp };
}
