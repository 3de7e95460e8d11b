import { onTestFinished } from 'vitest';

import { tempFolder } from '../../src/tempFolder.ts';

/** An empty folder that lasts as long as the test. */
export const scratchFolder = () => tempFolder(onTestFinished);

export function recordingLog() {
  const log = {
    lines: [],
    warnings: [],
    info: (line) => log.lines.push(line),
    warn: (line) => log.lines.push(line) && log.warnings.push(line),
  };
  return log;
}
