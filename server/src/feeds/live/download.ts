import type { z } from 'zod';

import { version } from '../../../../package.json';
import { messageOf } from '../../log.ts';
import { MAX_FILE_BYTES } from '../../radar/limits.ts';
import type { Settings } from '../../settings.ts';

export interface Ask extends Pick<RequestInit, 'method' | 'body'> {
  headers?: Record<string, string>;
  /** Statuses by which this service says "there is no such thing". */
  absent?: number[];
  /** What the body must say as well, where such a status can also be a fault. */
  absentBody?: RegExp;
}

/** Resolves to the whole body, or to null if it is absent. */
export type Download = (url: string, ask?: Ask) => Promise<Buffer | null>;

async function bodyOf(response: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > MAX_FILE_BYTES)
      throw new Error(`the reply is larger than ${MAX_FILE_BYTES / 2 ** 20} MB`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export function createDownload(settings: Settings): Download {
  const seconds = settings.STORM_ALERT_FEED_TIMEOUT_SECONDS;
  return async (url, { absent = [], absentBody, headers, ...init } = {}) => {
    const signal = AbortSignal.timeout(seconds * 1000);
    try {
      const response = await fetch(url, {
        ...init,
        signal,
        headers: { 'user-agent': `StormAlert/${version}`, ...headers },
      });
      const body = await bodyOf(response);
      if (
        absent.includes(response.status) &&
        (absentBody?.test(body.toString('utf8', 0, 2000)) ?? true)
      )
        return null;
      if (!response.ok) throw new Error(`HTTP ${response.status}`);
      return body;
    } catch (error) {
      // A signed address is a secret, so only the host is named.
      const why = signal.aborted
        ? `no full reply in ${seconds} s`
        : messageOf((error as Error).cause ?? error);
      throw new Error(`${new URL(url).host}: ${why}`, { cause: error });
    }
  };
}

export function jsonIn<T>(body: Buffer | null, schema: z.ZodType<T>): T {
  let json: unknown;
  try {
    json = JSON.parse(String(body));
  } catch {
    throw new Error('the reply is not JSON');
  }
  const { data, error } = schema.safeParse(json);
  if (error)
    throw new Error(`the reply has an unexpected shape at "${error.issues[0]!.path.join('.')}"`);
  return data;
}
