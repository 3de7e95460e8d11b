import { buildWeb, WEB_DIR } from '../../scripts/buildWeb.ts';
import { findChromium } from '../../scripts/chromium.ts';

export default async function setup() {
  findChromium();
  await buildWeb();
  process.env.STORM_ALERT_WEB_DIR = WEB_DIR;
}
