import type {ServerResponse} from 'node:http';
import type {CurrentMember, Identity} from '../../../database/database';

const HEARTBEAT_INTERVAL_MILLISECONDS = 25_000;

export interface Subscriber {
  identity: Identity;
  member: CurrentMember;
  /** When the access token expires, in epoch milliseconds. */
  expiryTime: number;
}

/** One phone's server-sent event stream. */
export class EventStream {
  constructor(
    private readonly response: ServerResponse,
    readonly subscriber: Subscriber,
  ) {
    const heartbeatTimer = setInterval(
      () => this.send('heartbeat'),
      HEARTBEAT_INTERVAL_MILLISECONDS,
    );
    const expiryTimer = setTimeout(
      () => this.end(),
      subscriber.expiryTime - Date.now(),
    );
    response.once('close', () => {
      clearInterval(heartbeatTimer);
      clearTimeout(expiryTimer);
    });
    response.writeHead(200, {
      'content-type': 'text/event-stream',
      'cache-control': 'no-store, no-transform',
      // Lets a shutdown close the socket as soon as the stream ends.
      connection: 'close',
      // Turns off nginx's response buffering.
      'x-accel-buffering': 'no',
    });
    this.send('heartbeat');
  }

  send(eventName: 'changed' | 'heartbeat'): void {
    // A phone that has stopped reading must not grow the buffer.
    if (!this.response.writableEnded && !this.response.writableNeedDrain) {
      this.response.write(`event: ${eventName}\ndata: {}\n\n`);
    }
  }

  end(): void {
    this.response.end();
  }
}
