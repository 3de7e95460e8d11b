import type { Point } from '@storm-alert/domain';
import { Marker, type Map as MapLibre } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { createPortal } from 'react-dom';

import { BUNDLED_WEATHER_BELOW, bundledStyle } from '../../../core/scene/bundledStyle.ts';
import type { MapTheme, Scene } from '../../../core/scene/group.ts';
import type { MapView } from '../../../core/scene/view.ts';
import { useLanguage } from '../../../state/device/language.ts';
import { face, useScheme } from '../../../theme/index.ts';
import { MAP_COLOURS } from '../../../theme/mapColours.ts';
import { applyScene } from './applyScene.ts';
import { openMapLibre } from './openMapLibre.ts';
import { MOVE_MS, type SurfaceProps } from './surfaceTypes.ts';
import { UserDot } from './UserDot.tsx';

const FILL = { position: 'absolute', inset: 0 } as const;
const ON_BUNDLED = { font: [face.semibold], weatherBelow: BUNDLED_WEATHER_BELOW };
const THEMES = {
  light: { ...MAP_COLOURS.light.marks, ...ON_BUNDLED },
  dark: { ...MAP_COLOURS.dark.marks, ...ON_BUNDLED },
} satisfies Record<string, MapTheme>;

interface Opened {
  map: MapLibre;
  theme: MapTheme;
}

function Drawing({
  opened: { map, theme },
  draw,
}: {
  opened: Opened;
  draw: SurfaceProps['draw'];
}): null {
  const drawn = useRef(new WeakMap<MapLibre, Scene>());
  const scene = draw(theme);
  useLayoutEffect(() => {
    applyScene(map, scene, drawn.current.get(map) ?? []);
    drawn.current.set(map, scene);
  }, [map, scene]);
  return null;
}

function DotMarker({ map, lat, lon }: Point & { map: MapLibre }): ReactElement {
  const [element] = useState(() => document.createElement('div'));
  useEffect(() => {
    const marker = new Marker({ element }).setLngLat({ lat, lon }).addTo(map);
    return () => void marker.remove();
  }, [element, map, lat, lon]);
  return createPortal(<UserDot />, element);
}

/** Draws a scene with MapLibre, because Mapbox's React Native package has no layers on the web. */
export function MapSurface({ ref, testID, draw, userDot, ...props }: SurfaceProps): ReactElement {
  const scheme = useScheme();
  const language = useLanguage();
  const container = useRef<HTMLDivElement>(null);
  const view = useRef(props.firstView);
  const [opened, setOpened] = useState<Opened | null>(null);

  const onTap = useEffectEvent((point: Point) => props.onTap?.(point));
  const onHold = useEffectEvent((point: Point) => props.onHold?.(point));
  const onView = useEffectEvent((next: MapView) => {
    view.current = next;
    props.onView?.(next);
  });

  const { label } = props;
  useLayoutEffect(() => {
    const theme = THEMES[scheme];
    const style = bundledStyle(MAP_COLOURS[scheme].ground, theme.font, language);
    const map = openMapLibre(
      container.current!,
      { style, view: view.current, label },
      { onReady: () => setOpened({ map, theme }), onView, onTap, onHold },
    );
    return () => {
      setOpened(null);
      map.remove();
    };
  }, [scheme, language, label]);

  useImperativeHandle(ref, () => ({
    moveTo(next) {
      view.current = next;
      opened?.map.easeTo({ center: next, zoom: next.zoom, duration: MOVE_MS });
    },
  }));

  return (
    <>
      <div ref={container} data-testid={testID} style={FILL} />
      {opened && <Drawing opened={opened} draw={draw} />}
      {opened && userDot && <DotMarker map={opened.map} {...userDot} />}
    </>
  );
}
