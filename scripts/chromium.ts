import { chromium, type Browser } from 'playwright-core';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];

/** Software WebGL for the map, and none of the browser's own traffic. */
const FLAGS = ['--use-angle=swiftshader', '--enable-unsafe-swiftshader', '--disable-quic'];

export function findChromium(): string {
  const CHROMIUM_PATH = process.env.CHROMIUM_PATH;
  const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : NAMES)
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (found) return found;
  throw new Error(
    CHROMIUM_PATH
      ? `CHROMIUM_PATH is ${CHROMIUM_PATH}, but no program is there.`
      : 'Chromium is not on PATH. Install it (Debian: apt-get install chromium), or set CHROMIUM_PATH to Chromium or Chrome.',
  );
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(), args: FLAGS });
}
