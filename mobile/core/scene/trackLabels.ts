import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { MINUTE_MS, type Point } from '@storm-alert/domain';
import type { Feature } from 'geojson';
import { weakMapMemoize } from 'reselect';

import type { Featured } from './featured.ts';
import {
  INSTANT,
  pointFeature,
  sourceOf,
  type Group,
  type MapTheme,
  type SceneSource,
  type Viewport,
} from './group.ts';
import { pinBox, type Pin } from './places.ts';
import {
  boxAround,
  controlBoxes,
  crosses,
  grown,
  holds,
  overlap,
  screenOf,
  type Box,
  type Pixel,
} from './screenSpace.ts';
import { townNamesIn } from './townNames.ts';
import { worldPixel } from './view.ts';

const MOST_LABELS = 8;
/** No label takes the place of the name of a town with this many people. */
const LARGE_TOWN = 45_000;

const TEXT_PX = 12;
const OFFSET_EM = 1;
/** A plate's size is reckoned from its text, a little over what either font needs. */
const PLATE = { height: 19, sides: 12, perLetter: 7.2 };
const NAME = { above: 10, below: 22, perLetter: 8.5 };
/** Another track stays this far from a label, so that it is plain whose the label is. */
const CLEARANCE_PX = 12;
/** On a shorter arrow a label could be any mark's, so only the end has one; a stub has none. */
const LEG_PX = { forAll: 15, forEnd: 6 };
/** Of a track's four marks: its end, its middle, and then the rest. */
const MARK_ORDER = [3, 1, 0, 2];
/** The anchor that puts a label east of its point, then south-east, and so on clockwise. */
const ANCHORS = [
  'left',
  'top-left',
  'top',
  'top-right',
  'right',
  'bottom-right',
  'bottom',
  'bottom-left',
];
/** In eighths of a turn from the heading: right of the track, left of it, and ahead of its end. */
const SIDES = { mark: [2, -2], end: [2, -2, 0] };

/** The words of a track. */
export interface Wording {
  /** An instant as the time of day. */
  clock: (timeMs: number) => string;
  /** What a cell that stands still says. */
  stillText: string;
}

const largeTowns = weakMapMemoize(() =>
  townNamesIn('it').filter(({ population }) => population >= LARGE_TOWN),
);

function nameBoxes(zoom: number): Box[] {
  return largeTowns()
    .filter(({ fromZoom }) => fromZoom <= zoom)
    .map((town) => {
      const { x, y } = worldPixel(town, zoom);
      const half = (town.name.length * NAME.perLetter) / 2 + 4;
      return { left: x - half, right: x + half, top: y - NAME.above, bottom: y + NAME.below };
    });
}

function plateBox({ x, y }: Pixel, eighth: number, text: string): Box {
  const [east, south] = [Math.cos((eighth * Math.PI) / 4), Math.sin((eighth * Math.PI) / 4)];
  const [textWidth, offset] = [text.length * PLATE.perLetter, OFFSET_EM * TEXT_PX];
  const centre = {
    x: x + east * offset + (Math.round(east) * textWidth) / 2,
    y: y + south * offset + (Math.round(south) * TEXT_PX) / 2,
  };
  return boxAround(centre, textWidth + PLATE.sides, PLATE.height);
}

/**
 * At most eight labels, each clear of controls, pins, large towns and other labels. The selected cell
 * is served first, with clock times. The others keep clear of each other's tracks and take turns, so
 * each gets one before any has two. Beside a selected cell they stop at one.
 */
export const labelsOf = weakMapMemoize(
  (
    featured: readonly Featured[],
    viewport: Viewport,
    pins: readonly Pin[],
    clock: Wording['clock'],
    stillText: Wording['stillText'],
  ): SceneSource => {
    const screen = screenOf(viewport);
    const taken = [
      ...controlBoxes(viewport),
      ...nameBoxes(viewport.zoom),
      ...pins.map((pin) => pinBox(pin, viewport.zoom)),
    ].filter((box) => overlap(box, screen));
    const labels: Feature[] = [];

    function place(track: Featured, point: Point, text: string, eighths: number[]): boolean {
      for (const eighth of labels.length < MOST_LABELS ? eighths : []) {
        const box = plateBox(worldPixel(point, viewport.zoom), eighth, text);
        const blocked =
          taken.some((other) => overlap(other, box)) ||
          featured.some(
            (other) =>
              other !== track && !track.selected && crosses(other.path, grown(box, CLEARANCE_PX)),
          );
        if (blocked || !holds(screen, box)) continue;
        taken.push(grown(box, 4));
        const { cell, selected } = track;
        labels.push(
          pointFeature(point, { id: cell.id, text, selected, anchor: ANCHORS.at(eighth % 8) }),
        );
        return true;
      }
      return false;
    }

    /** Each step gives the track one more label. */
    function* labelling(track: Featured): Generator<void> {
      const { cell, path, selected } = track;
      if (cell.speedKmh === 0) {
        place(track, { lat: cell.centroidLat, lon: cell.centroidLon }, stillText, [2, 6]);
        return;
      }
      const legPx = Math.hypot(path[1]!.x - path[0]!.x, path[1]!.y - path[0]!.y);
      const count = selected || legPx >= LEG_PX.forAll ? Infinity : legPx >= LEG_PX.forEnd ? 1 : 0;
      for (const index of MARK_ORDER.slice(0, count)) {
        const [mark, from, to] = [cell.track[index]!, path[index]!, path[index + 1]!];
        const heading = Math.round((4 * Math.atan2(to.y - from.y, to.x - from.x)) / Math.PI);
        const text = selected
          ? clock(Date.parse(cell.frameTime) + mark.minutes * MINUTE_MS)
          : `+${mark.minutes}`;
        const sides = SIDES[mark === cell.track.at(-1) ? 'end' : 'mark'];
        const eighths = sides.map((side) => heading + side);
        if (!place(track, mark, text, eighths) || selected) continue;
        if (featured[0]!.selected) return;
        yield;
      }
    }

    let turns = featured.map(labelling);
    while (turns.length > 0) turns = turns.filter((turn) => !turn.next().done);
    return sourceOf(labels);
  },
);

const labelLook = weakMapMemoize((theme: MapTheme) => ({
  layout: {
    'text-field': ['get', 'text'],
    'text-font': theme.font,
    'text-size': TEXT_PX,
    'text-anchor': ['get', 'anchor'],
    'text-radial-offset': OFFSET_EM,
    'text-padding': 0,
    'icon-image': ['case', ['get', 'selected'], theme.plates.selected, theme.plates.plain],
    'icon-text-fit': 'both',
    'icon-text-fit-padding': [2, 6, 2, 6],
    'icon-padding': 0,
  } satisfies SymbolLayerSpecification['layout'],
  colour: ['case', ['get', 'selected'], theme.halo, theme.ink] satisfies ExpressionSpecification,
}));

/** Apart from the arrows, which must still draw when a phone is offline and lacks the font. */
export const labelsGroup = weakMapMemoize(
  (source: SceneSource, theme: MapTheme, shown: boolean): Group => ({
    id: 'track-labels',
    source,
    layers: [
      {
        id: 'track-labels',
        type: 'symbol',
        layout: labelLook(theme).layout,
        paint: {
          'text-color': labelLook(theme).colour,
          'text-opacity': shown ? 1 : 0,
          'icon-opacity': shown ? 1 : 0,
          'text-opacity-transition': INSTANT,
          'icon-opacity-transition': INSTANT,
        },
      },
    ],
  }),
);
