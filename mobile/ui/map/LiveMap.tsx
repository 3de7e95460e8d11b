import { isInCoverage, type Point } from '@storm-alert/domain';
import { router } from 'expo-router';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ready } from '../../core/radar/run.ts';
import { tapped } from '../../core/scene/camera/hit.ts';
import { uncoveredBounds, type MapView, type MapWindow } from '../../core/scene/camera/view.ts';
import { pinsOf } from '../../core/scene/places/pins.ts';
import { mapScene } from '../../core/scene/scene.ts';
import { mountIdOf } from '../../core/timeline/mounted.ts';
import { shownFrame } from '../../core/timeline/timeline.ts';
import { useUserPosition } from '../../state/position/location.ts';
import { choose, useMapChoices } from '../../state/radar/mapChoices.ts';
import { dispatch, useTimeline } from '../../state/radar/timelineStore.ts';
import { useStations } from '../../state/radar/useStations.ts';
import { useReports, useWatched } from '../../state/radar/useWatched.ts';
import { gap } from '../../theme/index.ts';
import { showLocalToast } from '../kit/Toast.tsx';
import { MapSurface } from './surface/MapSurface';
import type { SurfaceHandle } from './surface/surfaceTypes.ts';
import { useCamera } from './useCamera.ts';
import { useTrackWords } from './useTrackWords.ts';

const onDrawn = (id: string): void => dispatch({ type: 'drawn', id });
const onNewMap = (): void => dispatch({ type: 'newMap' });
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
export function LiveMap(props: Omit<MapWindow, 'side'>): ReactElement {
  const { t } = useTranslation();
  const { width, height, top, bottom } = props;
  const window = useMemo(
    () => ({ width, height, top, bottom, side: gap.sm }),
    [width, height, top, bottom],
  );
  const surface = useRef<SurfaceHandle>(null);

  const timeline = useTimeline();
  const { radarOn, cellId, legendOpen, spot } = useMapChoices();
  const { reports, chosen } = useReports();
  const pins = useMemo(() => pinsOf(reports, chosen), [reports, chosen]);
  const watched = useWatched();
  const spotPlace = spot && chosen?.place;
  const targets = useMemo(
    () => (spotPlace ? [...watched, spotPlace] : watched),
    [watched, spotPlace],
  );
  const trackWords = useTrackWords();
  const userDot = useUserPosition();
  const shown = shownFrame(timeline);
  const cells = (shown && ready(shown.cells)) ?? [];

  const selected = cells.find(({ id }) => id === cellId);
  const view = useCamera(surface, window, selected);
  const viewport = useMemo(
    () => ({ bounds: uncoveredBounds(view, window), zoom: view.zoom }),
    [view, window],
  );
  const { stations } = useStations();

  const onTap = (point: Point): void => {
    const { pin, cell } = tapped(point, surface.current!.viewNow().zoom, { pins, cells });
    choose({ cellId: cell?.id ?? null, legendOpen: false });
    if (cell) return dispatch({ type: 'pause' });
    if (pin) return choose(pin.id === spotPlace?.id ? { spot: null } : { watchedId: pin.id });
    // With a sheet or the legend open, a tap on open ground only closes it.
    if (cellId || legendOpen) return;
    if (isInCoverage(point)) choose({ spot: point });
    else showLocalToast(t('spotOutside'));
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
          chosen: chosen?.place ?? null,
          viewport,
          stations,
          radarOn,
          selectedId: cellId,
          trackWords,
        })
      }
      awaited={timeline.mounted.pending && mountIdOf(timeline.mounted.pending)}
      onDrawn={onDrawn}
      onNewMap={onNewMap}
      onView={onView}
      onUserMove={onUserMove}
      onTap={onTap}
      onHold={onHold}
    />
  );
}
