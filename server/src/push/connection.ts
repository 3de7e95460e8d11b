import { connect, constants, type ClientHttp2Session, type OutgoingHttpHeaders } from 'node:http2';

import { messageOf } from '../log.ts';
import { PushFault } from './sender.ts';

export interface Patience {
  /** For the answer to a request, and for a free stream to send it on. */
  answerMs: number;
  /** For a new connection's first word, and for the answer to a ping. */
  pingMs: number;
}

export const PATIENCE: Patience = { answerMs: 10_000, pingMs: 4000 };

/** A connection can die without a sign, so after this much silence it must answer a ping. */
const TRUSTED_MS = 250;

export interface Reply {
  status: number;
  body: string;
  retryAfterMs: number;
}

/** The header holds seconds or a date. */
function delayMsOf(retryAfter = ''): number {
  return /^\d+$/.test(retryAfter)
    ? 1000 * Number(retryAfter)
    : Date.parse(retryAfter) - Date.now() || 0;
}

/** One HTTP/2 connection, which takes a request only when it is alive and its peer allows one. */
export class Connection {
  private readonly session: ClientHttp2Session;
  private streams = 0;
  private maxStreams = 0;
  private heardMs = -Infinity;
  /** Runs while the peer owes a sign of life. */
  private deadline: NodeJS.Timeout | undefined;
  /** Why it ended, if it broke. */
  fault: string | undefined;

  constructor(
    origin: string,
    private readonly patience: Patience,
    private readonly onChange: () => void,
  ) {
    this.session = connect(origin)
      .on('remoteSettings', ({ maxConcurrentStreams = Infinity }) => {
        this.maxStreams = maxConcurrentStreams;
        this.heard();
      })
      .on('error', (error) => (this.fault = messageOf(error)))
      .on('close', () => {
        clearTimeout(this.deadline);
        onChange();
      });
    this.expectSign();
  }

  get ended(): boolean {
    return this.session.closed || this.session.destroyed;
  }

  /** Whether it has ever answered. */
  get opened(): boolean {
    return this.heardMs > -Infinity;
  }

  get inDoubt(): boolean {
    return this.deadline !== undefined;
  }

  /** Whether it takes a request now. Asking one that has been silent makes it ping. */
  isReady(): boolean {
    if (this.inDoubt || this.ended) return false;
    if (performance.now() - this.heardMs <= TRUSTED_MS) return this.streams < this.maxStreams;
    this.expectSign();
    this.session.ping((error) => error || this.heard());
    return false;
  }

  /** Resolves to undefined if the peer refused the stream, which it then has not read. */
  post(headers: OutgoingHttpHeaders, body: string): Promise<Reply | undefined> {
    return new Promise((resolve, reject) => {
      const stream = this.session.request({ ':method': 'POST', ...headers });
      this.streams++;
      let head: Omit<Reply, 'body'> | undefined;
      // Over TLS, Node can hand over a reply's body before its headers.
      let text = '';
      let fault = 'the connection ended';
      const timer = setTimeout(() => {
        fault = 'no answer came';
        stream.close(constants.NGHTTP2_CANCEL);
        // A dead connection would never get to send that.
        stream.destroy();
      }, this.patience.answerMs);
      stream
        .setEncoding('utf8')
        .on('response', ({ ':status': status = 0, 'retry-after': retryAfter }) => {
          head = { status, retryAfterMs: retryAfter ? delayMsOf(retryAfter) : 0 };
          this.heardMs = performance.now();
        })
        .on('data', (chunk) => (text += chunk))
        .on('error', (error) => (fault = messageOf(error)))
        .on('close', () => {
          clearTimeout(timer);
          this.streams--;
          if (head) resolve({ ...head, body: text });
          else if (stream.rstCode === constants.NGHTTP2_REFUSED_STREAM) resolve(undefined);
          else reject(new PushFault('service', fault));
          this.onChange();
        })
        .end(body);
    });
  }

  close(): void {
    this.session.destroy();
  }

  private expectSign(): void {
    this.deadline = setTimeout(
      () => this.session.destroy(new Error('the connection is silent')),
      this.patience.pingMs,
    );
  }

  private heard(): void {
    clearTimeout(this.deadline);
    this.deadline = undefined;
    this.heardMs = performance.now();
    this.onChange();
  }
}
