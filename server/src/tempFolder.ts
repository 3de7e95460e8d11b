import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** An empty folder. It is removed when the process exits, unless `whenDone` says when. */
export function tempFolder(
  whenDone: (remove: () => void) => unknown = (remove) => process.on('exit', remove),
): string {
  const folder = mkdtempSync(join(tmpdir(), 'storm-alert-'));
  whenDone(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
