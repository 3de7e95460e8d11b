import { buildWeb, WEB_DIR } from '../../scripts/buildWeb.ts';

export default async function setup() {
  await buildWeb();
  process.env.STORM_ALERT_WEB_DIR = WEB_DIR;
}
