import { boundsOf, COVERAGE_BOUNDS, waypointsOf, type Point } from '@storm-alert/domain';
import { router } from 'expo-router';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';

import { ready } from '../../core/radar/run.ts';
import { cellUnder, pinUnder } from '../../core/scene/hit.ts';
import { mapScene } from '../../core/scene/scene.ts';
import { STATIONS_ZOOM } from '../../core/scene/stations.ts';
import { centredView, fittedView, revealingView, type MapView } from '../../core/scene/view.ts';
import { shownFrame } from '../../core/timeline/timeline.ts';
import { usePlaces } from '../../state/device/places.ts';
import { useUserPosition } from '../../state/position/location.ts';
import { choose, useMapChoices } from '../../state/radar/mapChoices.ts';
import { dispatch, useTimeline } from '../../state/radar/timelineStore.ts';
import { useStations } from '../../state/radar/useStations.ts';
import { useWatched } from '../../state/radar/useWatched.ts';
import { gap } from '../../theme/index.ts';
import { MapSurface } from './surface/MapSurface';
import type { SurfaceHandle } from './surface/surfaceTypes.ts';

/** Near enough to read a place's ring, and wide enough to see what is coming. */
const PLACE_ZOOM = 8;

export interface LiveMapHandle {
  show(point: Point): void;
}

interface Props {
  ref: Ref<LiveMapHandle>;
  width: number;
  height: number;
  /** How much of the map is under the header and under the panel. */
  top: number;
  bottom: number;
}

/** The map surface, tied to the timeline, the places and the selection. */
export function LiveMap({ ref, ...frame }: Props): ReactElement {
  const { t } = useTranslation();
  const window = { ...frame, side: gap.sm };
  const [firstView] = useState(() => fittedView(COVERAGE_BOUNDS, window));
  const view = useRef(firstView);
  const surface = useRef<SurfaceHandle>(null);
  const [zoomedIn, setZoomedIn] = useState(false);

  const timeline = useTimeline();
  const { radarOn, temperaturesOn, cellId } = useMapChoices();
  const pins = usePlaces();
  const targets = useWatched();
  const userDot = useUserPosition();
  const stations = useStations(temperaturesOn && zoomedIn);
  const shown = shownFrame(timeline);
  const cells = (shown && ready(shown.cells)) ?? [];
  const selected = cells.find(({ id }) => id === cellId);

  useImperativeHandle(ref, () => ({
    show: (point) =>
      surface.current?.moveTo(centredView(point, Math.max(view.current.zoom, PLACE_ZOOM), window)),
  }));

  // The selected cell stays clear of the sheet, and so does as much of its track as fits.
  const revealSelected = useEffectEvent(() => {
    if (!selected) return;
    const clear = {
      ...window,
      top: window.top + gap.gutter,
      bottom: window.bottom + gap.xl,
      side: gap.xxl,
    };
    const path = waypointsOf(selected).map(({ lat, lon }): [number, number] => [lon, lat]);
    const withTrack = revealingView(view.current, boundsOf(path), clear) ?? view.current;
    const next =
      revealingView(withTrack, boundsOf(selected.polygon.coordinates[0]!), clear) ?? withTrack;
    if (next !== view.current) surface.current?.moveTo(next);
  });
  useEffect(() => revealSelected(), [selected, frame.bottom]);

  const onView = (next: MapView): void => {
    view.current = next;
    setZoomedIn(next.zoom >= STATIONS_ZOOM);
  };

  const onTap = (point: Point): void => {
    const { zoom } = view.current;
    const cell = cellUnder(cells, point, zoom);
    dispatch({ type: 'pause' });
    choose({ cellId: cell?.id ?? null });
    const pin = pinUnder(pins, point, zoom);
    if (pin) choose({ watchedId: pin.id });
  };

  return (
    <MapSurface
      ref={surface}
      testID="map"
      label={t('map')}
      firstView={firstView}
      coveredBottom={frame.bottom}
      userDot={userDot}
      draw={(theme) =>
        mapScene({
          timeline,
          theme,
          pins,
          targets,
          stations,
          radarOn,
          selectedId: cellId,
          stillText: t('still'),
        })
      }
      onView={onView}
      onTap={onTap}
      onHold={({ lat, lon }) =>
        router.push({ pathname: '/place', params: { lat: lat.toFixed(5), lon: lon.toFixed(5) } })
      }
    />
  );
}
