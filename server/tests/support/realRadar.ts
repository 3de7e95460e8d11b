import { existsSync } from 'node:fs';
import { join } from 'node:path';

/** Recorded radar, which is kept beside the repository. */
export const REAL_RADAR = join(import.meta.dirname, '../../../../shared/radar');
export const hasRealRadar = existsSync(REAL_RADAR);
