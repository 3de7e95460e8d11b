import type { PushPayload, Sender } from './sender.ts';

const MESSAGES_KEPT = 1000;

export interface RecordingSender extends Sender {
  /** The latest, oldest first. */
  messages: { token: string; payload: PushPayload }[];
}

/** Reaches no phone. It serves browsers, tests, and a server without push credentials. */
export function recordingSender(): RecordingSender {
  const messages: RecordingSender['messages'] = [];
  return {
    messages,
    async send(token, payload) {
      if (messages.push({ token, payload }) > MESSAGES_KEPT) messages.shift();
      return 'recorded';
    },
  };
}
