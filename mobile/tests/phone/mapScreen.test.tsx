import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ImageSource,
  MapView,
  RasterLayer,
  setAccessToken,
  setTelemetryEnabled,
} from '@rnmapbox/maps';
import { selectionAsync } from 'expo-haptics';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import { freshState } from '../../core/stored/schema.ts';
import { emptyTimeline } from '../../core/timeline/timeline.ts';
import { STATE_KEY } from '../../state/device/stored.ts';
import { queryClient } from '../../state/platform/ServerData.tsx';
import { choose } from '../../state/radar/mapChoices.ts';
import { useTimeline } from '../../state/radar/timelineStore.ts';
import { at, listingAt, roundCell, TURIN } from '../support/runs.ts';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(),
}));

const PNG = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0xae, 0x42, 0x60, 0x82);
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
  if (url.includes('/cells'))
    return json({ cells: [roundCell({ timeMs: Date.parse(url.split('=')[1]) })] });
  if (url.includes('/tiles/')) return { ok: true, arrayBuffer: async () => PNG.buffer };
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
  choose({ cellId: null });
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

async function openMap() {
  renderRouter('./app');
  await screen.findByText('0 min', {}, PATIENT);
  await waitFor(() => {
    layOut();
    expect(screen.UNSAFE_queryAllByType(RasterLayer)).toHaveLength(25);
  }, PATIENT);
}

const mapView = () => screen.UNSAFE_getByType(MapView);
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
  fireEvent(screen.getByTestId('time-slider', { includeHiddenElements: true }), 'valueChange', 19);
  expect(screen.getByTestId('time-label')).toHaveTextContent('+30 min');
  expect(shownRadarMs()).toEqual([at(30)]);

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(screen.getByRole('slider')).toHaveAccessibilityValue({
    text: /^\+25 min, \d\d:\d\d, Forecast$/,
  });
  expect(shownRadarMs()).toEqual([at(25)]);
  expect(selectionAsync).toHaveBeenCalledTimes(2);
});

it('opens the sheet on a tap, and Add Place on a long press', async () => {
  await openMap();
  const press = { geometry: { type: 'Point', coordinates: [TURIN.lon, TURIN.lat] } };
  act(() => mapView().props.onPress(press));
  expect(screen.getByText('Heading east at 40 km/h')).toBeOnTheScreen();
  act(() => mapView().props.onLongPress(press));
  expect(screen).toHavePathnameWithParams('/place?lat=45.07050&lon=7.68680');
});

it.each(['cannot be fetched', 'fails in the map'])(
  'uses the bundled map when Mapbox’s style %s',
  async (fault) => {
    if (fault === 'cannot be fetched') mapboxLayers = undefined;
    await openMap();
    if (fault === 'fails in the map') act(() => mapView().props.onMapLoadingError());
    layOut();
    expect(JSON.parse(mapView().props.styleJSON).layers.map(({ id }) => id)).toContain(
      belowOf('coverage'),
    );
  },
);

it('says what to set when there is no token', async () => {
  delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  renderRouter('./app');
  await screen.findByText('0 min', {}, PATIENT);
  layOut();
  expect(screen.getByText(/Set EXPO_PUBLIC_MAPBOX_TOKEN/)).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
});
