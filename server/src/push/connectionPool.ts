import type { OutgoingHttpHeaders } from 'node:http2';

import { Connection, type Patience, type Reply } from './connection.ts';
import { PushFault, type FaultKind } from './sender.ts';

/** FCM allows 100 streams on each, and a request that hangs keeps its stream. */
const MAX_CONNECTIONS = 5;
const TRIES_WHEN_REFUSED = 3;

interface Turn {
  take(connection: Connection): void;
  giveUp(reason: string): void;
}

/** HTTP/2 connections to one push service. A request waits here until one of them has room. */
export class ConnectionPool {
  private connections: Connection[] = [];
  private readonly turns = new Set<Turn>();

  constructor(
    private readonly service: string,
    private readonly origin: string,
    private readonly patience: Patience,
  ) {}

  /** Rejects with a `PushFault`. A stream that is refused unread is offered again. */
  async post(headers: OutgoingHttpHeaders, body: string): Promise<Reply> {
    for (let tries = 0; tries < TRIES_WHEN_REFUSED; tries++) {
      const reply = await this.postInTurn(headers, body);
      if (reply) return reply;
    }
    throw this.fault('unread', 'it refuses every stream');
  }

  close(): void {
    this.giveUp('the server is stopping');
    for (const connection of this.connections.splice(0)) connection.close();
  }

  private postInTurn(headers: OutgoingHttpHeaders, body: string): Promise<Reply | undefined> {
    return new Promise((resolve, reject) => {
      const leave = (): void => {
        clearTimeout(timer);
        this.turns.delete(turn);
      };
      const turn: Turn = {
        take: (connection) => {
          leave();
          connection
            .post(headers, body)
            .then(resolve, (error: Error) => reject(this.fault('service', error.message)));
        },
        giveUp: (reason) => {
          leave();
          reject(this.fault('unread', reason));
        },
      };
      const timer = setTimeout(turn.giveUp, this.patience.answerMs, 'no stream came free');
      this.turns.add(turn);
      this.serve();
    });
  }

  private serve(): void {
    const unopened = this.connections.find(({ ended, opened }) => ended && !opened);
    this.connections = this.connections.filter(({ ended }) => !ended);
    if (unopened && this.connections.length === 0)
      this.giveUp(unopened.fault ?? 'it closed the connection');

    for (const turn of this.turns) {
      const ready = this.connections.find((connection) => connection.isReady());
      if (!ready) break;
      turn.take(ready);
    }
    const mayOpen =
      !unopened &&
      this.connections.length < MAX_CONNECTIONS &&
      !this.connections.some(({ inDoubt }) => inDoubt);
    if (this.turns.size > 0 && mayOpen)
      this.connections.push(new Connection(this.origin, this.patience, () => this.serve()));
  }

  private giveUp(reason: string): void {
    for (const turn of this.turns) turn.giveUp(reason);
  }

  private fault(kind: FaultKind, reason: string): PushFault {
    return new PushFault(kind, `${this.service} not reached: ${reason}`);
  }
}
