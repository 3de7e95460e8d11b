import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ImageSource,
  MapView,
  MarkerView,
  RasterLayer,
  setAccessToken,
  setTelemetryEnabled,
} from '@rnmapbox/maps';
import { QueryClientProvider } from '@tanstack/react-query';
import { selectionAsync } from 'expo-haptics';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { isWhole } from '../../core/radar/run.ts';
import { mapScene } from '../../core/scene/scene.ts';
import { freshState } from '../../core/stored/schema.ts';
import { emptyTimeline } from '../../core/timeline/timeline.ts';
import { changeSettings } from '../../state/device/settings.ts';
import { STATE_KEY } from '../../state/device/stored.ts';
import { queryClient } from '../../state/platform/ServerData.tsx';
import { forgetMapChoices } from '../../state/radar/keptChoices.ts';
import { useMapChoices } from '../../state/radar/mapChoices.ts';
import { dispatch, useTimeline } from '../../state/radar/timelineStore.ts';
import { MapSurface } from '../../ui/map/surface/MapSurface';
import { at, bodyAt, listingAt, loadedRun, roundCell, TURIN } from '../support/runs.ts';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(),
}));
jest.mock('../../core/scene/scene.ts', () => {
  const actual = jest.requireActual('../../core/scene/scene.ts');
  return { ...actual, mapScene: jest.fn(actual.mapScene) };
});

const PATIENT = { timeout: 60_000 };
let mapboxLayers;

function reply(url) {
  const json = (body) => ({
    ok: true,
    json: async () => body,
    text: async () => JSON.stringify(body),
  });
  if (url.includes('/styles/v1/') && mapboxLayers) return json({ layers: mapboxLayers });
  if (url.endsWith('/frames')) return json(listingAt());
  const body = bodyAt(url);
  if (body) return { ...json(body), arrayBuffer: async () => body.buffer };
  throw new TypeError('Network request failed');
}

beforeEach(async () => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
  mapboxLayers = [
    { id: 'water', type: 'fill' },
    { id: 'admin-1-boundary-bg', type: 'line' },
    { id: 'town', type: 'symbol' },
  ];
  global.fetch = async (url) => reply(url);
  queryClient.clear();
  useTimeline.setState(emptyTimeline(at(0)));
  forgetMapChoices();
  await AsyncStorage.clear();
  await AsyncStorage.setItem(STATE_KEY, JSON.stringify({ ...freshState('en'), onboarded: true }));
});

/** Nothing is laid out under Jest, so every view that asks is told a size. */
function layOut() {
  for (const view of screen.root.findAll(
    ({ type, props }) => typeof type === 'string' && props.onLayout,
  )) {
    act(() =>
      view.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 200 } } }),
    );
  }
}

async function openMap({ styleLoads = true } = {}) {
  renderRouter('./app');
  await screen.findByText('0 min', {}, PATIENT);
  await waitFor(() => {
    layOut();
    idle();
    expect(screen.UNSAFE_queryAllByType(RasterLayer)).toHaveLength(3);
    const { run, mounted } = useTimeline.getState();
    expect([run.frames.every(isWhole), mounted.pending]).toEqual([true, null]);
  }, PATIENT);
  if (styleLoads) act(() => mapView().props.onDidFinishLoadingStyle());
}

const mapView = () => screen.UNSAFE_getByType(MapView);
const idle = () => act(() => mapView().props.onMapIdle());
const belowOf = (id) => screen.UNSAFE_getByProps({ id, sourceID: id }).props.belowLayerID;
const shownRadarMs = () =>
  screen
    .UNSAFE_getAllByType(RasterLayer)
    .filter(({ props }) => props.style.rasterOpacity > 0.01)
    .map(({ props }) => Number(props.id.split('-')[1]));

it('draws stored pictures on Mapbox, under a layer that its style really has, with telemetry off', async () => {
  await openMap();
  expect(mapView().props.styleURL).toBe('mapbox://styles/mapbox/light-v11');
  expect(belowOf('coverage')).toBe('admin-1-boundary-bg');
  expect(
    screen.UNSAFE_getAllByType(ImageSource).every(({ props }) => props.url.startsWith('file://')),
  ).toBe(true);
  expect(setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

it('steps by opacity with a haptic tick, from the slider and from a screen reader', async () => {
  await openMap();
  const slider = screen.getByTestId('time-slider', { includeHiddenElements: true });
  fireEvent(slider, 'slidingStart', 13);
  fireEvent(slider, 'valueChange', 19);
  expect(screen.getByTestId('time-label')).toHaveTextContent('+30 min');
  await wait(0);
  expect(shownRadarMs()).toEqual([at(0)]);
  idle();
  expect(shownRadarMs()).toEqual([at(30)]);
  // Its two neighbours.
  idle();
  idle();

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: /^\+25 min, \d\d:\d\d, Forecast$/,
  });
  expect(shownRadarMs()).toEqual([at(25)]);
  expect(selectionAsync).toHaveBeenCalledTimes(2);
});

it('on iOS, takes a tap at either end and a drag from off the thumb, and is adjustable', async () => {
  await openMap();
  // The rail is laid out 390 wide, and begins 14 inside the band.
  const touch = (phase, minutes) => {
    const nativeEvent = { locationX: 14 + (390 * (minutes + 60)) / 120 };
    fireEvent(screen.getByTestId('time-band'), `touch${phase}`, { nativeEvent });
    return screen.getByTestId('time-label').props.children;
  };
  expect([touch('Start', 60), touch('End', 60)]).toEqual(['+60 min', '+60 min']);
  expect([touch('Start', -63), touch('Move', -21)]).toEqual(['−60 min', '−20 min']);
  touch('Cancel', -21);
  expect(useTimeline.getState().heldMs).toBeNull();
  expect(screen.getByRole('adjustable').props.role).toBeUndefined();
});

it('does not call it a forecast when no cell’s motion is known', async () => {
  await openMap();
  const cellsAt = () => [{ ...roundCell({ speedKmh: 0 }), motionUnknown: true }];
  act(() => dispatch({ type: 'seek', minutes: 30 }));
  expect(screen.getByTestId('time-kind')).toHaveTextContent('Forecast');
  act(() => dispatch({ type: 'loaded', run: loadedRun(5, { cellsAt }) }));
  expect(screen.getByTestId('time-kind')).toHaveTextContent('Movement not yet known');
});

it('goes on drawing frames on a map that never comes to rest', async () => {
  await openMap();
  act(() => dispatch({ type: 'seek', minutes: 30 }));
  await wait(0);
  await wait(800);
  expect(shownRadarMs()).toEqual([at(0)]);
  await wait(100);
  expect(shownRadarMs()).toEqual([at(30)]);
});

it('is grey on a new map until that has loaded its style and drawn the frame', async () => {
  await openMap();
  const grey = { id: 'unobserved', sourceID: 'unobserved' };
  const isGrey = () => screen.UNSAFE_getByProps(grey).props.style.fillOpacity > 0;
  expect(isGrey()).toBe(false);
  await act(async () => changeSettings({ language: 'it' }));
  await wait(0);
  await wait(3000);
  layOut();
  expect(isGrey()).toBe(true);
  act(() => mapView().props.onDidFinishLoadingStyle());
  idle();
  expect([isGrey(), shownRadarMs()]).toEqual([false, [at(0)]]);
  await act(async () => changeSettings({ language: 'en' }));
});

it('opens the sheet on a tap, and Add Place on a long press', async () => {
  await openMap();
  const press = { geometry: { type: 'Point', coordinates: [TURIN.lon, TURIN.lat] } };
  act(() => mapView().props.onPress(press));
  expect(screen.getByText('Heading east at 40 km/h')).toBeOnTheScreen();
  act(() => mapView().props.onLongPress(press));
  expect(screen).toHavePathnameWithParams('/place?lat=45.07050&lon=7.68680');
});

it('closes the sheet on the back button, and then lets go of the button', async () => {
  await openMap();
  const remove = jest.fn();
  const listen = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  act(() => mapView().props.onPress({ geometry: { coordinates: [TURIN.lon, TURIN.lat] } }));
  expect(screen.getByLabelText('Close')).toBeOnTheScreen();
  act(() => expect(listen.mock.lastCall[1]()).toBe(true));
  expect(screen.queryByLabelText('Close')).toBeNull();
  expect(remove).toHaveBeenCalledTimes(1);
  listen.mockRestore();
});

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

it.each(['cannot be fetched', 'fails in the map', 'never loads, with no error'])(
  'uses the bundled map when Mapbox’s style %s',
  async (fault) => {
    if (fault === 'cannot be fetched') mapboxLayers = undefined;
    await openMap({ styleLoads: false });
    if (fault === 'fails in the map') act(() => mapView().props.onMapLoadingError());
    if (fault === 'never loads, with no error') await wait(6000);
    layOut();
    expect(JSON.parse(mapView().props.styleJSON).layers.map(({ id }) => id)).toContain(
      belowOf('coverage'),
    );
  },
);

it('keeps a style that has loaded, though a tile fails', async () => {
  await openMap();
  act(() => mapView().props.onMapLoadingError());
  await wait(10_000);
  expect(mapView().props.styleURL).toBe('mapbox://styles/mapbox/light-v11');
});

it('keeps its pans from a scrolling page, and lets a tap through the user’s dot', () => {
  const Surface = () => (
    <QueryClientProvider client={queryClient}>
      <MapSurface draw={() => []} firstView={{ ...TURIN, zoom: 8 }} userDot={TURIN} />
    </QueryClientProvider>
  );
  renderRouter({ index: Surface });
  return waitFor(() => {
    layOut();
    expect(mapView().props.requestDisallowInterceptTouchEvent).toBe(true);
    expect(screen.UNSAFE_getByType(MarkerView).props.pointerEvents).toBe('none');
  });
});

it('follows the selected cell until the reader moves the map, and remembers where it rests', async () => {
  await openMap();
  const moved = (isGestureActive) =>
    act(() =>
      mapView().props.onCameraChanged({
        properties: { center: [9, 45], zoom: 9 },
        gestures: { isGestureActive },
      }),
    );
  act(() => mapView().props.onPress({ geometry: { coordinates: [TURIN.lon, TURIN.lat] } }));
  moved(false);
  expect(useMapChoices.getState().aim).toEqual({ kind: 'selection' });
  moved(true);
  await wait(200);
  expect(useMapChoices.getState()).toMatchObject({ aim: null, view: { lon: 9, lat: 45, zoom: 9 } });
});

it('contains a screen’s fault, leaves the tabs working, and tries again', async () => {
  await openMap();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const real = mapScene.getMockImplementation();
  mapScene.mockImplementation(() => {
    throw new Error('A fault in the map');
  });
  fireEvent.press(screen.getByTestId('play'));
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  expect(screen.getByLabelText('Settings')).toBeOnTheScreen();
  mapScene.mockImplementation(real);
  fireEvent.press(screen.getByText('Retry'));
  expect(await screen.findByText('+5 min')).toBeOnTheScreen();
});

it('says what to set when there is no token', async () => {
  delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  renderRouter('./app');
  await screen.findByText('0 min', {}, PATIENT);
  layOut();
  expect(screen.getByText(/Set EXPO_PUBLIC_MAPBOX_TOKEN/)).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
});
