import { screenPointOf } from './map.ts';

export async function tap(page, point, options) {
  const { x, y } = await screenPointOf(page, point);
  await page.mouse.click(x, y, options);
}

/** Taps the head of the pin that stands on the point. */
export async function tapPin(page, point) {
  const { x, y } = await screenPointOf(page, point);
  await page.mouse.click(x, y - 18);
}

export async function drag(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 5 });
  await page.mouse.up();
}

export async function toggleLayers(page, ...names) {
  await page.getByRole('button', { name: 'Layers' }).click();
  for (const name of names) await page.getByRole('switch', { name }).click();
  await page.getByRole('button', { name: 'Close menu' }).click({ position: { x: 20, y: 300 } });
}
