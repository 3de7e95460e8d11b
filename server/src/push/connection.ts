import { connect, constants, type ClientHttp2Session, type OutgoingHttpHeaders } from 'node:http2';

import { messageOf } from '../log.ts';
import type { PushFault } from './sender.ts';

export const PATIENCE = {
  /** For the answer to a request. */
  answerMs: 10_000,
  /** For a new connection's first word, and for the answer to a ping. */
  pingMs: 4000,
};

/** A connection can die without a sign, so after this much silence it must answer a ping. */
const TRUSTED_MS = 250;
/** What FCM allows. Where a peer allows fewer, Node queues the rest. */
const STREAMS_PER_CONNECTION = 100;
const TRIES_WHILE_UNREAD = 3;

export interface Reply {
  status: number;
  body: string;
  retryAfterMs: number | undefined;
}

type Post = (headers: OutgoingHttpHeaders, body: string) => Promise<Reply | PushFault>;

/** The header holds seconds or a date. */
function delayMsOf(retryAfter: string): number | undefined {
  return /^\d+$/.test(retryAfter)
    ? 1000 * Number(retryAfter)
    : Date.parse(retryAfter) - Date.now() || undefined;
}

/** One HTTP/2 connection, which puts a request on the wire only when it is known to be alive. */
class Connection {
  private readonly session: ClientHttp2Session;
  private heardMs = -Infinity;
  /** Pending while the peer owes a sign of life. */
  private signOfLife: Promise<void> | undefined;
  private fault = 'the connection ended';
  requests = 0;

  constructor(
    origin: string,
    private readonly patience: typeof PATIENCE,
  ) {
    this.session = connect(origin).on('error', (error) => (this.fault = messageOf(error)));
    this.expectSign((heard) => this.session.once('remoteSettings', heard));
  }

  get ended(): boolean {
    return this.session.closed || this.session.destroyed;
  }

  post: Post = async (headers, body) => {
    this.requests++;
    try {
      if (!this.signOfLife && performance.now() - this.heardMs > TRUSTED_MS)
        this.expectSign((heard) => this.session.ping(heard));
      await this.signOfLife;
      if (this.ended) return { kind: 'unread', message: this.fault };
      return await this.request(headers, body);
    } finally {
      this.requests--;
    }
  };

  private expectSign(ask: (heard: () => void) => void): void {
    const deadline = setTimeout(
      () => this.session.destroy(new Error('the connection is silent')),
      this.patience.pingMs,
    );
    this.signOfLife = new Promise((resolve) => {
      const settle = (): void => {
        clearTimeout(deadline);
        this.session.off('close', settle);
        [this.signOfLife, this.heardMs] = [undefined, performance.now()];
        resolve();
      };
      this.session.once('close', settle);
      ask(settle);
    });
  }

  private request(headers: OutgoingHttpHeaders, body: string): Promise<Reply | PushFault> {
    return new Promise((resolve) => {
      const stream = this.session.request({ ':method': 'POST', ...headers });
      // Over TLS, Node can hand over a reply's body before its headers.
      const reply: Reply = { status: 0, body: '', retryAfterMs: undefined };
      let message = 'the connection ended';
      const timer = setTimeout(() => {
        message = 'no answer came';
        stream.close(constants.NGHTTP2_CANCEL);
        // A dead connection would never get to send that.
        stream.destroy();
      }, this.patience.answerMs);
      stream
        .on('response', ({ ':status': status = 0, 'retry-after': retryAfter }) => {
          reply.status = status;
          if (retryAfter) reply.retryAfterMs = delayMsOf(retryAfter);
          this.heardMs = performance.now();
        })
        .on('data', (chunk) => (reply.body += chunk))
        .on('error', (error) => (message = messageOf(error)))
        .on('close', () => {
          clearTimeout(timer);
          const refused = stream.rstCode === constants.NGHTTP2_REFUSED_STREAM;
          resolve(reply.status ? reply : { kind: refused ? 'unread' : 'service', message });
        })
        .end(body);
    });
  }
}

/** Posts to one service over as many connections as the requests in flight need. */
export function connectTo(origin: string, patience = PATIENCE): Post {
  let connections: Connection[] = [];
  return async (headers, body) => {
    for (let tries = 1; ; tries++) {
      connections = connections.filter(({ ended }) => !ended);
      let free = connections.find(({ requests }) => requests < STREAMS_PER_CONNECTION);
      if (!free) connections.push((free = new Connection(origin, patience)));
      const result = await free.post(headers, body);
      if ('status' in result || result.kind !== 'unread' || tries === TRIES_WHILE_UNREAD)
        return result;
    }
  };
}
