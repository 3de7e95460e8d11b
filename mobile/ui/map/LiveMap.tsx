import { clockTime, type Point } from '@storm-alert/domain';
import { router } from 'expo-router';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ready } from '../../core/radar/run.ts';
import { cellUnder, pinUnder } from '../../core/scene/hit.ts';
import { mapScene } from '../../core/scene/scene.ts';
import { uncoveredBounds, type MapView, type Window } from '../../core/scene/view.ts';
import { shownFrame } from '../../core/timeline/timeline.ts';
import { usePlaces } from '../../state/device/places.ts';
import { useUserPosition } from '../../state/position/location.ts';
import { choose, useMapChoices } from '../../state/radar/mapChoices.ts';
import { dispatch, useTimeline } from '../../state/radar/timelineStore.ts';
import { useStations } from '../../state/radar/useStations.ts';
import { useChosenPlace, useWatched } from '../../state/radar/useWatched.ts';
import { gap, TOUCH_SIZE } from '../../theme/index.ts';
import { MapSurface } from './surface/MapSurface';
import type { SurfaceHandle } from './surface/surfaceTypes.ts';
import { useCamera } from './useCamera.ts';

/** The second map button and the folded legend, as width and height within the uncovered map. */
const CORNERS = {
  topRight: [gap.float + TOUCH_SIZE, gap.sm + TOUCH_SIZE],
  bottomLeft: [gap.float + 130, TOUCH_SIZE],
} as const;

const onView = (view: MapView): void => choose({ view });

function onUserMove(): void {
  if (useMapChoices.getState().aim) choose({ aim: null });
}

function onHold({ lat, lon }: Point): void {
  router.push({ pathname: '/place', params: { lat: lat.toFixed(5), lon: lon.toFixed(5) } });
}

/**
 * The map surface, tied to the timeline, the places and the selection. Not in `memo`, where
 * React 19.2 leaves an effect event with its first render's values.
 */
export function LiveMap(props: Omit<Window, 'side'>): ReactElement {
  const { t } = useTranslation();
  const { width, height, top, bottom } = props;
  const window = useMemo(
    () => ({ width, height, top, bottom, side: gap.sm }),
    [width, height, top, bottom],
  );
  const surface = useRef<SurfaceHandle>(null);

  const timeline = useTimeline();
  const { radarOn, cellId } = useMapChoices();
  const pins = usePlaces();
  const targets = useWatched();
  const chosen = useChosenPlace() ?? null;
  const userDot = useUserPosition();
  const shown = shownFrame(timeline);
  const cells = (shown && ready(shown.cells)) ?? [];

  const view = useCamera(
    surface,
    window,
    cells.find(({ id }) => id === cellId),
  );
  const viewport = useMemo(
    () => ({ bounds: uncoveredBounds(view, window), zoom: view.zoom, corners: CORNERS }),
    [view, window],
  );
  const { stations } = useStations();

  // A pin is the smaller mark and lies on top, so it wins over a storm under the same finger.
  const onTap = (point: Point): void => {
    const { zoom } = surface.current!.viewNow();
    const pin = pinUnder(pins, point, zoom);
    const cell = pin ? undefined : cellUnder(cells, point, zoom);
    if (cell) dispatch({ type: 'pause' });
    choose({ cellId: cell?.id ?? null, legendOpen: false, ...(pin && { watchedId: pin.id }) });
  };

  return (
    <MapSurface
      ref={surface}
      testID="map"
      label={t('map')}
      firstView={view}
      coveredBottom={bottom}
      userDot={userDot}
      draw={(theme) =>
        mapScene({
          timeline,
          theme,
          pins,
          targets,
          chosen,
          viewport,
          clock: clockTime,
          stations,
          radarOn,
          selectedId: cellId,
          stillText: t('still'),
        })
      }
      onView={onView}
      onUserMove={onUserMove}
      onTap={onTap}
      onHold={onHold}
    />
  );
}
