import type { Point } from '@storm-alert/domain';
import type { Ref } from 'react';

import type { MapView } from '../../../core/scene/camera/view.ts';
import type { MapTheme, Scene } from '../../../core/scene/group.ts';

export const MOVE_MS = 400;

export interface SurfaceHandle {
  /** Where the camera is, even in mid-move. */
  viewNow(): MapView;
  moveTo(view: MapView): void;
}

/** What the phone's adapter and the browser's both offer. */
export interface SurfaceProps {
  ref?: Ref<SurfaceHandle>;
  testID: string;
  label: string;
  draw: (theme: MapTheme) => Scene;
  /** Names the scene's newest part. `onDrawn` is given the name once the map can show all of the scene. */
  awaited?: string | null;
  onDrawn?: (awaited: string) => void;
  /** A map has been created, and has drawn nothing yet. Each change of style creates one. */
  onNewMap?: () => void;
  firstView: MapView;
  userDot?: Point | null;
  /** How far up from the foot the base map's own logo and attribution must sit to be seen. */
  coveredBottom?: number;
  /** The camera has come to rest somewhere new. */
  onView?: (view: MapView) => void;
  /** The reader has begun to pan or zoom. */
  onUserMove?: () => void;
  onTap?: (point: Point) => void;
  onHold?: (point: Point) => void;
}
