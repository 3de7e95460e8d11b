import type { Point } from '@storm-alert/domain';
import type { Ref } from 'react';

import arrowDark from '../../../assets/arrow-dark.png';
import arrowLight from '../../../assets/arrow-light.png';
import pin from '../../../assets/pin.png';
import type { MapTheme, Scene } from '../../../core/scene/group.ts';
import type { MapView } from '../../../core/scene/view.ts';

export const MAP_IMAGES = { pin, 'arrow-light': arrowLight, 'arrow-dark': arrowDark };
export const MOVE_MS = 400;

export interface SurfaceHandle {
  moveTo(view: MapView): void;
}

/** What the phone's adapter and the browser's both offer. */
export interface SurfaceProps {
  ref?: Ref<SurfaceHandle>;
  testID: string;
  label: string;
  draw: (theme: MapTheme) => Scene;
  firstView: MapView;
  userDot?: Point | null;
  /** How far up from the foot the base map's own logo and attribution must sit to be seen. */
  coveredBottom?: number;
  onView?: (view: MapView) => void;
  onTap?: (point: Point) => void;
  onHold?: (point: Point) => void;
}
