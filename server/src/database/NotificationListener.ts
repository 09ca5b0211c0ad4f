import pg from 'pg';

const RECONNECT_DELAY_MILLISECONDS = 500;
const TIMEOUT_MILLISECONDS = 10_000;

export interface ListenerOptions {
  databaseUrl: string;
  /** The handler of each channel's payloads. */
  handlers: Record<string, (payload: string) => void>;
  /** Called after a reconnection, since notifications were lost meanwhile. */
  onReconnect(): void;
  onError(error: unknown): void;
}

/** Holds one LISTEN connection, and replaces it whenever it is lost. */
export class NotificationListener {
  private client: pg.Client | undefined;
  private firstAttempt: Promise<unknown> | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isClosed = false;

  constructor(private readonly options: ListenerOptions) {}

  /** Connects on the first call. A failed attempt is retried in the background. */
  async start(): Promise<void> {
    this.firstAttempt ??= this.connect();
    await this.firstAttempt;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  private async connect(): Promise<boolean> {
    const {databaseUrl, handlers, onError} = this.options;
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: TIMEOUT_MILLISECONDS,
      // The connection is otherwise silent, so a dead peer would go unnoticed.
      keepAlive: true,
      keepAliveInitialDelayMillis: TIMEOUT_MILLISECONDS,
    });
    this.client = client;
    client.on('error', onError);
    client.once('end', () => this.scheduleReconnect());
    client.on('notification', ({channel, payload = ''}) =>
      handlers[channel]?.(payload),
    );
    try {
      await client.connect();
      const channels = Object.keys(handlers).map(pg.escapeIdentifier);
      await client.query(channels.map(name => `LISTEN ${name}`).join(';'));
      return true;
    } catch (error) {
      onError(error);
      await client.end();
      return false;
    }
  }

  private scheduleReconnect(): void {
    if (!this.isClosed) {
      this.reconnectTimer = setTimeout(
        () => void this.reconnect(),
        RECONNECT_DELAY_MILLISECONDS,
      );
    }
  }

  private async reconnect(): Promise<void> {
    if (await this.connect()) {
      this.options.onReconnect();
    }
  }
}
