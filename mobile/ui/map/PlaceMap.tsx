import {
  boundsOf,
  COVERAGE_BOUNDS,
  offsetByKm,
  type Bounds,
  type Point,
  type StormCell,
  type Target,
} from '@storm-alert/domain';
import { useEffect, useEffectEvent, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fittedView, PAN_BOUNDS } from '../../core/scene/camera/view.ts';
import { placeScene } from '../../core/scene/scene.ts';
import { gap } from '../../theme/index.ts';
import { MapSurface } from './surface/MapSurface';
import type { SurfaceHandle } from './surface/surfaceTypes.ts';
import { useSize } from './useSize.ts';
import { useTrackWords } from './useTrackWords.ts';

interface Props {
  testID: string;
  place: Target | null;
  cell?: StormCell;
  onPick?: (point: Point) => void;
}

const MARGINS = { top: gap.gutter, bottom: gap.gutter, side: gap.gutter };
/** How many radii of ground show around the place, at the least. */
const SURROUNDINGS = 1.6;

/** Centred on the place, and wide enough to hold its ring and where the cell is. */
function boundsAround(place: Target, cell: StormCell | undefined): Bounds {
  const reachKm = place.radiusKm * SURROUNDINGS;
  const points = [
    offsetByKm(place, reachKm, reachKm),
    ...(cell?.polygon.coordinates[0]!.map(([lon, lat]) => ({ lat, lon })) ?? []),
  ];
  return boundsOf(
    points.flatMap(({ lat, lon }): [number, number][] => [
      [lon, lat],
      [2 * place.lon - lon, 2 * place.lat - lat],
    ]),
  );
}

/** A small map of one place, for picking it or for showing the cell that threatened it. */
export function PlaceMap({ testID, place, cell, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const trackWords = useTrackWords();
  const [size, onLayout] = useSize();
  const surface = useRef<SurfaceHandle>(null);
  const picked = useRef<Point>(null);
  const view =
    size &&
    fittedView(place ? boundsAround(place, cell) : COVERAGE_BOUNDS, { ...size, ...MARGINS });

  const { lat, lon, radiusKm } = place ?? {};
  const target = useMemo(
    () => (lat === undefined || lon === undefined || !radiusKm ? null : { lat, lon, radiusKm }),
    [lat, lon, radiusKm],
  );
  const zoom = view?.zoom ?? 0;
  const viewport = useMemo(() => ({ bounds: PAN_BOUNDS, zoom }), [zoom]);

  // The map goes to a place chosen elsewhere, but stays put under the finger that picked one.
  const follow = useEffectEvent(() => {
    const tapped =
      place &&
      picked.current &&
      Math.abs(picked.current.lat - place.lat) + Math.abs(picked.current.lon - place.lon) < 1e-3;
    if (view && !tapped) surface.current?.moveTo(view);
  });
  useEffect(() => follow(), [lat, lon]);

  const pick = (point: Point): void => {
    picked.current = point;
    onPick?.(point);
  };

  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
      {view && (
        <MapSurface
          ref={surface}
          testID={testID}
          label={t('map')}
          draw={(theme) => placeScene(target, cell, { theme, viewport, trackWords })}
          firstView={view}
          onTap={pick}
          onHold={pick}
        />
      )}
    </View>
  );
}
