import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import { afterAll, onTestFinished } from 'vitest';

import { launchChromium } from '../../scripts/chromium.ts';

let browser: Promise<Browser> | undefined;

afterAll(async () => (await browser)?.close());

/** A fresh install on a phone-sized screen, closed when the test ends. */
export async function newPhone(options: BrowserContextOptions = {}): Promise<Page> {
  browser ??= launchChromium();
  const context = await (
    await browser
  ).newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Rome',
    ...options,
  });
  onTestFinished(() => context.close());
  context.setDefaultTimeout(60_000);
  // Software WebGL pays for each pixel, so the map gets a quarter of them. The layout is unchanged.
  await context.addInitScript('devicePixelRatio = 0.5');
  return context.newPage();
}

export async function openApp(serverUrl: string, options?: BrowserContextOptions): Promise<Page> {
  const page = await newPhone(options);
  await page.goto(serverUrl);
  return page;
}

export async function finishOnboarding(page: Page) {
  const [next, map] = [page.getByTestId('onboarding-next'), page.getByTestId('map')];
  await next.waitFor();
  while (!(await map.isVisible())) {
    await next.or(map).first().waitFor();
    // The button goes away under a click that raced the last step.
    await next.click({ timeout: 1000 }).catch(() => {});
  }
}
