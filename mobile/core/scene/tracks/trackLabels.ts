import { clockTime, MINUTE_MS, type Point } from '@storm-alert/domain';
import { weakMapMemoize } from 'reselect';

import { isWithin } from '../camera/view.ts';
import {
  only,
  pointFeature,
  sourceOf,
  type Group,
  type MapTheme,
  type SceneSource,
  type Viewport,
} from '../group.ts';
import { onPlate, opacityOf } from '../paint.ts';
import type { Featured } from './featured.ts';

const MOST_LABELS = 8;
/** On a shorter arrow a label could be any mark's, so only the end has one; a stub has none. */
const LEG_PX = { forAll: 15, forEnd: 6 };
/** Of a track's four marks: its end, its middle, and then the rest. */
const MARK_ORDER = [3, 1, 0, 2];
/** The sides that keep a label off its own track. Anchors are set by layer, so each slope has one. */
const ANCHORS = { flat: ['top', 'bottom'], steep: ['left', 'right'] } as const;

export interface TrackWords {
  notMoving: string;
  motionUnknown: string;
}

interface Label extends Point {
  text: string;
  slope: keyof typeof ANCHORS;
}

/** Most useful first. A selected cell has clock times, and the others minutes. */
function labelsFor({ cell, path, selected }: Featured, words: TrackWords): Label[] {
  if (cell.speedKmh === 0) {
    const text = cell.motionUnknown ? words.motionUnknown : words.notMoving;
    return [{ lat: cell.centroidLat, lon: cell.centroidLon, text, slope: 'flat' }];
  }
  const [dx, dy] = [path[1]!.x - path[0]!.x, path[1]!.y - path[0]!.y];
  const slope = Math.abs(dx) > 2 * Math.abs(dy) ? 'flat' : 'steep';
  const legPx = Math.hypot(dx, dy);
  const count = selected || legPx >= LEG_PX.forAll ? Infinity : legPx >= LEG_PX.forEnd ? 1 : 0;
  return MARK_ORDER.slice(0, count).map((index) => {
    const { lat, lon, minutes } = cell.track[index]!;
    const timeMs = Date.parse(cell.frameTime) + minutes * MINUTE_MS;
    return { lat, lon, text: selected ? clockTime(timeMs) : `+${minutes}`, slope };
  });
}

/** The first track's labels in view, and one for each other. The map drops any that has no room. */
export const labelsOf = weakMapMemoize(
  (featured: readonly Featured[], viewport: Viewport, words: TrackWords): SceneSource =>
    sourceOf(
      featured
        .flatMap((track, index) =>
          labelsFor(track, words)
            .filter((label) => isWithin(viewport.bounds, label))
            .slice(0, index === 0 ? Infinity : 1)
            .map((label) => ({ ...track, label })),
        )
        .slice(0, MOST_LABELS)
        .map(({ cell, selected, label }, rank) =>
          pointFeature(label, { id: cell.id, text: label.text, part: label.slope, selected, rank }),
        ),
    ),
);

/** Apart from the arrows, which must still draw when a phone is offline and lacks the font. */
export const labelsGroup = weakMapMemoize(
  (source: SceneSource, theme: MapTheme, shown: boolean): Group => ({
    id: 'track-labels',
    source,
    layers: (['flat', 'steep'] as const).map((slope) => ({
      id: `track-labels-${slope}`,
      type: 'symbol',
      filter: only(slope),
      layout: {
        ...onPlate(1),
        'icon-image': ['case', ['get', 'selected'], theme.plates.selected, theme.plates.plain],
        'text-field': ['get', 'text'],
        'text-font': theme.font,
        'text-size': 12,
        'text-variable-anchor': [...ANCHORS[slope]],
        'text-radial-offset': slope === 'flat' ? 1 : 1.3,
        'symbol-sort-key': ['get', 'rank'],
      },
      paint: {
        'text-color': ['case', ['get', 'selected'], theme.halo, theme.ink],
        ...opacityOf(shown ? 1 : 0, 'text', 'icon'),
      },
    })),
  }),
);
