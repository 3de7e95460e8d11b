import { Camera, Images, MapView, MarkerView, type MapState } from '@rnmapbox/maps';
import type { Point } from '@storm-alert/domain';
import type { Feature, Point as GeoPoint } from 'geojson';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MAX_ZOOM, MIN_ZOOM, PAN_BOUNDS } from '../../../core/scene/camera/view.ts';
import { gap } from '../../../theme/index.ts';
import { AppText } from '../../kit/AppText.tsx';
import { MapboxGroup } from './MapboxGroup.tsx';
import { MAP_IMAGES } from './mapImages.ts';
import { MOVE_MS, type SurfaceProps } from './surfaceTypes.ts';
import { useMapboxBase, useMapboxStarted } from './useMapboxBase.ts';
import { UserDot } from './UserDot.tsx';

const [WEST, SOUTH, EAST, NORTH] = PAN_BOUNDS;
const MAX_BOUNDS = { ne: [EAST, NORTH], sw: [WEST, SOUTH] };
const ATTRIBUTION_WIDTH = 32;
/** The map's own idle event waits for its tiles, and comes again after every step of the loop. */
const REST_MS = 150;
/** Idle is the only sign that a frame is drawn. A long pan or a hanging base tile withholds it. */
const IDLE_TIMEOUT_MS = 900;

function pointOf({ geometry }: Feature<GeoPoint>): Point {
  return { lon: geometry.coordinates[0]!, lat: geometry.coordinates[1]! };
}

function MapboxSurface({
  ref,
  token,
  userDot,
  awaited,
  coveredBottom = 0,
  ...props
}: SurfaceProps & { token: string }): ReactElement | null {
  const started = useMapboxStarted(token);
  const { base, styleLoading, onStyleLoaded, onStyleFailed } = useMapboxBase(token, started);
  const camera = useRef<Camera>(null);
  // A new base style mounts a new map, which opens where the last one was or was going.
  const [view, setView] = useState(props.firstView);
  const current = useRef(props.firstView);
  const resting = useRef<ReturnType<typeof setTimeout>>(undefined);
  const animationDuration = useReducedMotion() ? 0 : MOVE_MS;

  useImperativeHandle(ref, () => ({
    viewNow: () => current.current,
    moveTo(next) {
      setView(next);
      camera.current?.setCamera({
        centerCoordinate: [next.lon, next.lat],
        zoomLevel: next.zoom,
        animationDuration,
      });
    },
  }));

  const onCameraChanged = ({ properties: { center, zoom }, gestures }: MapState): void => {
    current.current = { lon: center[0]!, lat: center[1]!, zoom };
    if (gestures.isGestureActive) props.onUserMove?.();
    clearTimeout(resting.current);
    resting.current = setTimeout(() => {
      setView(current.current);
      props.onView?.(current.current);
    }, REST_MS);
  };
  useEffect(() => () => clearTimeout(resting.current), []);

  const onNewMap = useEffectEvent(() => props.onNewMap?.());
  useLayoutEffect(() => onNewMap(), [base.key]);

  const onIdle = (): void => void (awaited && props.onDrawn?.(awaited));
  const onIdleOverdue = useEffectEvent(onIdle);
  useEffect(() => {
    if (!started || styleLoading || !awaited) return;
    const timer = setTimeout(() => onIdleOverdue(), IDLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [started, styleLoading, awaited]);

  if (!started) return null;
  const bottom = coveredBottom + gap.xs;
  return (
    <MapView
      key={base.key}
      {...base.style}
      testID={props.testID}
      aria-label={props.label}
      style={StyleSheet.absoluteFill}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      // Without it, a page that scrolls on Android takes over every pan.
      requestDisallowInterceptTouchEvent
      logoPosition={{ bottom, right: gap.float + ATTRIBUTION_WIDTH }}
      attributionPosition={{ bottom, right: gap.float }}
      onPress={(feature) => props.onTap?.(pointOf(feature))}
      onLongPress={(feature) => props.onHold?.(pointOf(feature))}
      onDidFinishLoadingStyle={onStyleLoaded}
      onMapLoadingError={onStyleFailed}
      onMapIdle={onIdle}
      onCameraChanged={onCameraChanged}
    >
      <Camera
        ref={camera}
        defaultSettings={{ centerCoordinate: [view.lon, view.lat], zoomLevel: view.zoom }}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
        maxBounds={MAX_BOUNDS}
      />
      <Images images={MAP_IMAGES} />
      {props.draw(base.theme).map((group) => (
        <MapboxGroup key={group.id} group={group} />
      ))}
      {userDot && (
        <MarkerView coordinate={[userDot.lon, userDot.lat]} allowOverlap pointerEvents="none">
          <UserDot />
        </MarkerView>
      )}
    </MapView>
  );
}

/** Draws a scene with Mapbox or, in a build without a token, says what to set. */
export function MapSurface(props: SurfaceProps): ReactElement {
  const { t } = useTranslation();
  const token = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  if (token) return <MapboxSurface {...props} token={token} />;
  return (
    <View testID={props.testID} style={[styles.missing, { paddingBottom: props.coveredBottom }]}>
      <AppText kind="row">{t('token.title')}</AppText>
      <AppText style={styles.centred}>
        {t('token.advice', { setting: 'EXPO_PUBLIC_MAPBOX_TOKEN' })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  missing: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.sm,
    padding: gap.xxl,
  },
  centred: { textAlign: 'center' },
});
