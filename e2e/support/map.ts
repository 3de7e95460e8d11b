import type { Map as MapLibre } from 'maplibre-gl';
import type { Page } from 'playwright-core';
import type { Point } from '@storm-alert/domain';

const THUMB_INSET = 10;

/** The MapLibre map in an element, once it has drawn all that it holds. */
export async function drawnMap(page: Page, testID = 'map') {
  return page.waitForFunction((id) => {
    const map: MapLibre = [...document.querySelectorAll(`[data-testid="${id}"]`)].at(-1)?.map;
    return map?.getLayer('coverage') && map.loaded() && !map.isMoving() && map;
  }, testID);
}

export async function setView(page: Page, point: Point, zoom: number, testID = 'map') {
  await (
    await drawnMap(page, testID)
  ).evaluate((map, view) => void map.jumpTo(view), { center: point, zoom });
  await drawnMap(page, testID);
}

export async function screenPointOf(page: Page, point: Point, testID = 'map') {
  return (await drawnMap(page, testID)).evaluate((map, at) => {
    const { x, y } = map.project(at);
    const box = map.getContainer().getBoundingClientRect();
    return { x: box.x + x, y: box.y + y };
  }, point);
}

export async function pickOnMap(page: Page, testID: string, point: Point) {
  await page.getByTestId(testID).last().scrollIntoViewIfNeeded();
  await setView(page, point, 9, testID);
  const { x, y } = await screenPointOf(page, point, testID);
  await page.mouse.click(x, y);
}

/** Presses the slider and moves to a stop, with the finger still down. */
export async function holdSlider(page: Page, minutes: number) {
  const box = (await page.getByTestId('time-slider').boundingBox())!;
  const xOf = (at: number) =>
    box.x + THUMB_INSET + ((box.width - 2 * THUMB_INSET) * (at + 60)) / 120;
  await page.mouse.move(xOf(0), box.y + box.height / 2);
  await page.mouse.down();
  await page.mouse.move(xOf(minutes), box.y + box.height / 2, { steps: 4 });
}

export async function dragSlider(page: Page, minutes: number) {
  await holdSlider(page, minutes);
  await page.mouse.up();
}

/** Waits until every stop of the slider has loaded, and the map has drawn the shown one. */
export async function waitForPictures(page: Page) {
  await page.getByTestId('stop-observed').first().waitFor({ state: 'attached' });
  await page.getByTestId('stop-waiting').first().waitFor({ state: 'detached' });
  await drawnMap(page);
}

/** From now on notes the colour of a spot at every render. Returns the function that gives them. */
export async function watchColours(page: Page, point: Point) {
  const colours = await (
    await drawnMap(page)
  ).evaluateHandle((map, at) => {
    const seen = [];
    map.on('render', () => {
      const gl = map.getCanvas().getContext('webgl2');
      const { x, y } = map.project(at).mult(devicePixelRatio);
      const pixel = new Uint8Array(4);
      gl.readPixels(x, gl.drawingBufferHeight - y, 1, 1, gl.RGBA, gl.UNSIGNED_BYTE, pixel);
      seen.push({ red: pixel[0], green: pixel[1], blue: pixel[2] });
    });
    map.redraw();
    return seen;
  }, point);
  return () => colours.jsonValue();
}

/** The instants of the radar pictures and the cells that can be seen, and those cells' outlines. */
export async function onScreen(page: Page) {
  return (await drawnMap(page)).evaluate(async (map) => {
    const visible = (prefix, property) =>
      map
        .getLayersOrder()
        .filter((id) => id.startsWith(prefix) && map.getPaintProperty(id, property) > 0.01);
    const timeOf = (id) => Number(/\d{13}/.exec(id)[0]);
    const cellLayers = visible('cells-line-', 'line-opacity');
    const data = await Promise.all(
      cellLayers.map((id) => map.getSource(map.getLayer(id).source).getData()),
    );
    return {
      radarMs: visible('radar-', 'raster-opacity').map(timeOf),
      cellsMs: cellLayers.map(timeOf),
      cells: data
        .flatMap(({ features }) => features)
        .filter(({ properties }) => properties.part === 'outline'),
    };
  });
}

/** The properties of what a layer really draws. */
export async function drawnIn(page: Page, layer: string) {
  return (await drawnMap(page)).evaluate(
    (map, id) => map.queryRenderedFeatures({ layers: [id] }).map(({ properties }) => properties),
    layer,
  );
}

/** What a phone does on going to the background and coming back. */
export function setVisibility(page, state) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, state);
}

export async function resume(page) {
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
}

export async function viewOf(page: Page, testID = 'map') {
  return (await drawnMap(page, testID)).evaluate((map) => ({
    lat: map.getCenter().lat,
    lon: map.getCenter().lng,
    zoom: map.getZoom(),
  }));
}

/** A real finger, which unlike Playwright's can stay down and be cancelled. Needs `hasTouch`. */
export async function fingerOn(page: Page) {
  const browser = await page.context().newCDPSession(page);
  return (type: 'Start' | 'Move' | 'End' | 'Cancel', point?: { x: number; y: number }) =>
    browser.send('Input.dispatchTouchEvent', {
      type: `touch${type}`,
      touchPoints: point ? [point] : [],
    });
}
