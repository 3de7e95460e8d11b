import { COVERAGE_BOUNDS, type StormCell } from '@storm-alert/domain';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';

import { ready } from '../../core/radar/run.ts';
import { framingView, selectionView } from '../../core/scene/framing.ts';
import { fittedView, type MapView, type Window } from '../../core/scene/view.ts';
import { choose, useMapChoices } from '../../state/radar/mapChoices.ts';
import { useTimeline } from '../../state/radar/timelineStore.ts';
import { useWatched } from '../../state/radar/useWatched.ts';
import type { SurfaceHandle } from './surface/surfaceTypes.ts';

/** Moves the camera to what it is aimed at. Returns where it last came to rest. */
export function useCamera(
  surface: RefObject<SurfaceHandle | null>,
  window: Window,
  selected: StormCell | undefined,
): MapView {
  const [wholeCoverage] = useState(() => fittedView(COVERAGE_BOUNDS, window));
  const view = useMapChoices((choices) => choices.view) ?? wholeCoverage;
  const aim = useMapChoices((choices) => choices.aim);

  const subject = aim?.kind === 'subject' ? aim : null;
  const watched = useWatched().find(({ id }) => id === subject?.watchedId);
  const place = aim?.kind === 'point' ? aim.point : watched;
  const cell = useTimeline(({ run }) =>
    run && subject ? ready(run.latest.cells)?.find(({ id }) => id === subject.cellId) : undefined,
  );
  const followed = aim?.kind === 'selection' ? selected : undefined;

  const [watchedId, cellId] = [watched?.id, cell?.id];
  useEffect(() => {
    if (cellId) choose({ cellId, aim });
  }, [aim, cellId]);

  const move = useEffectEvent(() => {
    const from = surface.current?.viewNow() ?? view;
    const next = followed
      ? selectionView(from, followed, window)
      : framingView(from, { place, cell }, window);
    if (next) surface.current?.moveTo(next);
  });
  useEffect(() => move(), [aim, watchedId, cellId, followed, window.bottom]);

  return view;
}
