import { resolve } from 'node:path';

import { messageOf } from '../log.ts';

/** npm runs a script from the project's root, and says where it was called from. */
export function pathAsTyped(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}

export function showProgress(what: string, done: number, total: number): void {
  const end = done === total || !process.stderr.isTTY ? '\n' : '\r';
  process.stderr.write(`${what}… ${done} of ${total}${end}`);
}

/** Prints what a command answers, or why it failed. */
export function print(answer: Promise<string>): Promise<void> {
  return answer.then(console.log, (error) => {
    console.error(messageOf(error));
    process.exitCode = 1;
  });
}
