// Builds what the package ships, into dist/: the server and the app for the browser.
import { join } from 'node:path';

import { buildServer } from './buildServer.ts';
import { buildWeb } from './buildWeb.ts';
import { ROOT } from './expo.ts';
import { stampOf } from './stamps.js';

const stamp = stampOf('server');
await Promise.all([buildServer(join(ROOT, 'dist')), buildWeb()]);
stamp.save();
