import type { ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';

/** All that a program printed, once it has ended. If it fails, that text is in the error. */
export async function outputOf(
  name: string,
  child: ChildProcessWithoutNullStreams,
): Promise<string> {
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (chunk) => (output += chunk));
  const [code] = await once(child, 'close');
  if (code !== 0) throw new Error(`${output}\n${name} failed`);
  return output;
}
