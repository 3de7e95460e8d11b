import { best, COVERAGE_BOUNDS, HOUR_MS, type StormCell } from '@storm-alert/domain';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';

import { ready } from '../../core/radar/run.ts';
import { followingView, framingView } from '../../core/scene/camera/framing.ts';
import { fittedView, type MapView, type MapWindow } from '../../core/scene/camera/view.ts';
import { isThreatened } from '../../core/scene/places/pins.ts';
import type { StoredState } from '../../core/stored/schema.ts';
import type { Timeline } from '../../core/timeline/timeline.ts';
import { useStored } from '../../state/device/stored.ts';
import { choose, useMapChoices } from '../../state/radar/mapChoices.ts';
import { useTimeline } from '../../state/radar/timelineStore.ts';
import { useReports } from '../../state/radar/useWatched.ts';
import type { SurfaceHandle } from './surface/surfaceTypes.ts';

function followOnStep(timeline: Timeline, before: Timeline): void {
  const { aim, cellId } = useMapChoices.getState();
  if (cellId && aim?.kind === 'subject' && timeline.pinnedMs !== before.pinnedMs)
    choose({ aim: { kind: 'selection' } });
}

/** A phone keeps an app alive for days, so after an hour out of sight the Map opens afresh. */
function resetAfterAnHour({ nowMs }: Timeline, { leftMs, nowMs: beforeMs }: Timeline): void {
  if (leftMs !== null && beforeMs - leftMs < HOUR_MS && nowMs - leftMs >= HOUR_MS)
    choose({ watchedId: null, cellId: null, legendOpen: false, aim: { kind: 'threat' } });
}

function showAddedPlace({ places }: StoredState, before: StoredState): void {
  const watchedId = places.find(({ id }) => !before.places.some((old) => old.id === id))?.id;
  if (watchedId) choose({ watchedId });
}

/** Moves the camera to what it is aimed at. Returns where it last came to rest. */
export function useCamera(
  surface: RefObject<SurfaceHandle | null>,
  window: MapWindow,
  selected: StormCell | undefined,
): MapView {
  const [wholeCoverage] = useState(() => fittedView(COVERAGE_BOUNDS, window));
  const view = useMapChoices((choices) => choices.view) ?? wholeCoverage;
  const aim = useMapChoices((choices) => choices.aim);
  useEffect(() => useTimeline.subscribe(followOnStep), []);
  useEffect(() => useTimeline.subscribe(resetAfterAnHour), []);
  useEffect(() => useStored.subscribe(showAddedPlace), []);

  const { reports } = useReports();
  const subject = aim?.kind === 'subject' ? aim : null;
  const report =
    aim?.kind === 'threat'
      ? best(reports.filter(isThreatened), ({ rank }) => rank)
      : reports.find(({ place }) => place.id === subject?.watchedId);
  const place = aim?.kind === 'point' ? aim.point : report?.place;
  const wantedId = subject?.cellId ?? report?.words.cellId;
  const cell = useTimeline(({ run }) =>
    run ? ready(run.latest.cells)?.find(({ id }) => id === wantedId) : undefined,
  );
  const followed = aim?.kind === 'selection' ? selected : undefined;

  const [watchedId, cellId] = [report?.place.id, cell?.id];
  useEffect(() => {
    if (cellId && subject?.cellId) choose({ cellId, aim: subject });
  }, [subject, cellId]);

  const move = useEffectEvent(() => {
    const from = surface.current?.viewNow() ?? view;
    const next = followed
      ? followingView(from, followed, window)
      : framingView(from, { place, cell }, window);
    if (next) surface.current?.moveTo(next);
  });
  useEffect(() => move(), [aim, watchedId, cellId, followed, window.bottom]);

  return view;
}
