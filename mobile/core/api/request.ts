import { apiErrorSchema } from '@storm-alert/domain';

const TIMEOUT_MS = 15_000;

/** Empty in the browser build, which talks to the server that served it. */
export const SERVER_URL: string = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/+$/, '');

/** The server answered, and said no. Any other error means that it was not reached. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

let answered = (): void => {};

/** Sets the one function that hears of each successful request. */
export function onServerAnswer(listener: () => void): void {
  answered = listener;
}

export function urlOf(address: string): string {
  return address.startsWith('/') ? SERVER_URL + address : address;
}

export async function request(address: string, init: RequestInit = {}): Promise<Response> {
  const response = await fetch(urlOf(address), {
    ...init,
    signal: init.signal ?? AbortSignal.timeout(TIMEOUT_MS),
  });
  if (response.ok) {
    answered();
    return response;
  }
  const reason = apiErrorSchema.safeParse(await response.json().catch(() => null)).data;
  throw new Refusal(
    response.status,
    reason?.code ?? 'http_error',
    reason?.message ?? `HTTP ${response.status}`,
  );
}
