import { COVERAGE_BOUNDS, type StormCell } from '@storm-alert/domain';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';

import { ready } from '../../core/radar/run.ts';
import { followingView, framingView, selectionView } from '../../core/scene/framing.ts';
import { fittedView, type MapView, type Window } from '../../core/scene/view.ts';
import type { Timeline } from '../../core/timeline/timeline.ts';
import { choose, useMapChoices } from '../../state/radar/mapChoices.ts';
import { useTimeline } from '../../state/radar/timelineStore.ts';
import { useWatched } from '../../state/radar/useWatched.ts';
import type { SurfaceHandle } from './surface/surfaceTypes.ts';

function followOnStep(timeline: Timeline, before: Timeline): void {
  const { aim, cellId } = useMapChoices.getState();
  const onCell = cellId !== null && (aim?.kind === 'selection' || aim?.kind === 'subject');
  if (onCell && timeline.pinnedMs !== before.pinnedMs) choose({ aim: { kind: 'following' } });
}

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
  const followed = aim?.kind === 'selection' || aim?.kind === 'following' ? selected : undefined;
  useEffect(() => useTimeline.subscribe(followOnStep), []);

  const [watchedId, cellId] = [watched?.id, cell?.id];
  useEffect(() => {
    if (cellId) choose({ cellId, aim });
  }, [aim, cellId]);

  const move = useEffectEvent(() => {
    const from = surface.current?.viewNow() ?? view;
    const toCell = aim?.kind === 'following' ? followingView : selectionView;
    const next = followed
      ? toCell(from, followed, window)
      : framingView(from, { place, cell }, window);
    if (next) surface.current?.moveTo(next);
  });
  useEffect(() => move(), [aim, watchedId, cellId, followed, window.bottom]);

  return view;
}
