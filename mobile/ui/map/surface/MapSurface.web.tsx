import type { Language, Point } from '@storm-alert/domain';
import { Marker, type Map as MapLibre } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useReducer,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { createPortal } from 'react-dom';

import { BUNDLED_WEATHER_BELOW, bundledStyle } from '../../../core/scene/base/bundledStyle.ts';
import type { MapView } from '../../../core/scene/camera/view.ts';
import type { MapTheme, Scene } from '../../../core/scene/group.ts';
import { useLanguage } from '../../../state/device/language.ts';
import { face, useScheme, type Scheme } from '../../../theme/index.ts';
import { MAP_COLOURS } from '../../../theme/mapColours.ts';
import { applyScene } from './applyScene.ts';
import { openMapLibre, viewOf } from './openMapLibre.ts';
import { MOVE_MS, type SurfaceProps } from './surfaceTypes.ts';
import { UserDot } from './UserDot.tsx';

const FILL = { position: 'absolute', inset: 0 } as const;
const ON_BUNDLED = { font: [face.semibold], weatherBelow: BUNDLED_WEATHER_BELOW };
const THEMES = {
  light: { ...MAP_COLOURS.light.marks, ...ON_BUNDLED },
  dark: { ...MAP_COLOURS.dark.marks, ...ON_BUNDLED },
} satisfies Record<string, MapTheme>;

function DotMarker({ map, lat, lon }: Point & { map: MapLibre }): ReactElement {
  const [element] = useState(() => document.createElement('div'));
  useEffect(() => {
    const marker = new Marker({ element }).setLngLat({ lat, lon }).addTo(map);
    return () => void marker.remove();
  }, [element, map, lat, lon]);
  return createPortal(<UserDot />, element);
}

interface StyledProps extends SurfaceProps {
  scheme: Scheme;
  language: Language;
  viewRef: RefObject<MapView>;
  onRestored: () => void;
}

/** One map in one style. It is removed together with all that draws on it. */
function StyledMap({
  ref,
  viewRef,
  scheme,
  language,
  onRestored,
  ...props
}: StyledProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const opened = useRef<MapLibre>(null);
  const [map, setMap] = useState<MapLibre | null>(null);
  const theme = THEMES[scheme];

  const scene = props.draw(theme);
  const applied = useRef<Scene>([]);
  useLayoutEffect(() => {
    if (!map) return;
    applyScene(map, scene, applied.current);
    applied.current = scene;
  }, [map, scene]);

  const onRender = useEffectEvent(() => {
    if (props.awaited && map && scene.every(({ id }) => map.isSourceLoaded(id)))
      props.onDrawn?.(props.awaited);
  });
  const onTap = useEffectEvent((point: Point) => props.onTap?.(point));
  const onHold = useEffectEvent((point: Point) => props.onHold?.(point));
  const onUserMove = useEffectEvent(() => props.onUserMove?.());
  const onView = useEffectEvent((view: MapView) => {
    viewRef.current = view;
    props.onView?.(view);
  });
  const open = useEffectEvent((): MapLibre => {
    props.onNewMap?.();
    const style = bundledStyle(MAP_COLOURS[scheme].ground, theme.font, language);
    const opening = openMapLibre(
      container.current!,
      { style, view: viewRef.current },
      {
        onReady: () => setMap(opening),
        onLost: () => setMap(null),
        onRestored,
        onRender,
        onView,
        onUserMove,
        onTap,
        onHold,
      },
    );
    return opening;
  });
  useLayoutEffect(() => {
    const opening = (opened.current = open());
    return () => opening.remove();
  }, []);
  useEffect(() => map?.getCanvas().setAttribute('aria-label', props.label), [map, props.label]);

  useImperativeHandle(ref, () => ({
    viewNow: () => viewOf(opened.current!),
    moveTo: (view) => opened.current?.easeTo({ center: view, zoom: view.zoom, duration: MOVE_MS }),
  }));

  return (
    <>
      <div ref={container} data-testid={props.testID} style={FILL} />
      {map && props.userDot && <DotMarker map={map} {...props.userDot} />}
    </>
  );
}

/** Draws a scene with MapLibre, because Mapbox's React Native package has no layers on the web. */
export function MapSurface(props: SurfaceProps): ReactElement {
  const scheme = useScheme();
  const language = useLanguage();
  // A new style or graphics context mounts a new map, which opens where the last one was.
  const [restorations, onRestored] = useReducer((count: number) => count + 1, 0);
  const viewRef = useRef(props.firstView);
  return (
    <StyledMap
      key={`${scheme}-${language}-${restorations}`}
      {...props}
      {...{ scheme, language, viewRef, onRestored }}
    />
  );
}
