import type {ServerResponse} from 'node:http';
import type {FastifyInstance} from 'fastify';
import {NotificationListener} from '../../../database/NotificationListener';
import {EventStream, type Subscriber} from './EventStream';

/** A business's changes within this time become one message. */
const COALESCE_MILLISECONDS = 200;

/** Tells this instance's open streams about commits made by any instance. */
export class EventHub {
  private readonly streamsByBusinessId = new Map<string, Set<EventStream>>();
  private readonly pendingBusinessIds = new Set<string>();
  private readonly listener: NotificationListener;
  private isClosed = false;

  constructor(private readonly app: FastifyInstance) {
    this.listener = new NotificationListener({
      databaseUrl: app.config.databaseUrl,
      handlers: {
        business_changed: businessId => this.scheduleBroadcast(businessId),
        access_revoked: id => this.endRevokedStreams(id),
      },
      onReconnect: () => void this.recoverStreams(),
      onError: error => app.log.warn({err: error}, 'LISTEN connection failed'),
    });
  }

  /** Call before `openStream`, so that the stream misses no later commit. */
  startListening(): Promise<void> {
    return this.listener.start();
  }

  openStream(response: ServerResponse, subscriber: Subscriber): void {
    // The phone may have left, or a shutdown begun, during authorization.
    if (response.destroyed || this.isClosed) {
      response.destroy();
      return;
    }
    const {businessId} = subscriber.member;
    const stream = new EventStream(response, subscriber);
    const streams = this.streamsByBusinessId.get(businessId) ?? new Set();
    this.streamsByBusinessId.set(businessId, streams.add(stream));
    response.once('close', () => {
      streams.delete(stream);
      if (streams.size === 0) {
        this.streamsByBusinessId.delete(businessId);
      }
    });
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.getStreams().forEach(stream => stream.end());
    await this.listener.close();
  }

  private getStreams(): EventStream[] {
    return [...this.streamsByBusinessId.values()].flatMap(set => [...set]);
  }

  private scheduleBroadcast(businessId: string): void {
    if (
      !this.streamsByBusinessId.has(businessId) ||
      this.pendingBusinessIds.has(businessId)
    ) {
      return;
    }
    this.pendingBusinessIds.add(businessId);
    setTimeout(() => {
      this.pendingBusinessIds.delete(businessId);
      this.streamsByBusinessId
        .get(businessId)
        ?.forEach(stream => stream.send('changed'));
    }, COALESCE_MILLISECONDS).unref();
  }

  private endRevokedStreams(memberOrSessionId: string): void {
    for (const stream of this.getStreams()) {
      const {member, identity} = stream.subscriber;
      if ([member.id, identity.sessionId].includes(memberOrSessionId)) {
        stream.end();
      }
    }
  }

  /** Any change or revocation may have been missed while disconnected. */
  private async recoverStreams(): Promise<void> {
    for (const stream of this.getStreams()) {
      const {identity} = stream.subscriber;
      try {
        await this.app.database.runAsMember(identity, 'read', async () => {});
        stream.send('changed');
      } catch {
        // The phone's reconnection gets the error that applies to it.
        stream.end();
      }
    }
  }
}
