import {type ChildProcess, fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import pg from 'pg';

import type {RequestHandler} from '../adapters/fakeHttpTransport';
import {createHttpHandler} from '../shop/api';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

async function waitForMessage<Message>(child: ChildProcess): Promise<Message> {
  const controller = new AbortController();
  const {signal} = controller;
  const [message] = await Promise.race([
    once(child, 'message', {signal}),
    once(child, 'exit', {signal}).then(([exitCode]) => {
      throw new Error(`The server exited with code ${exitCode}`);
    }),
  ]).finally(() => controller.abort());
  return message;
}

/** The real server in its own process, and a direct connection to its database. */
export class ServerProcess {
  readonly handleRequest: RequestHandler;

  private constructor(
    private readonly child: ChildProcess,
    readonly apiUrl: string,
    readonly databaseUrl: string,
    readonly database: pg.Client,
  ) {
    this.handleRequest = createHttpHandler(apiUrl);
  }

  /** Without `databaseUrl`, the server has a new database until it stops. */
  static async start(databaseUrl?: string) {
    const child = fork(
      'dev/simulationServer.ts',
      databaseUrl ? [databaseUrl] : [],
      {
        cwd: SERVER_DIRECTORY,
        execArgv: ['--import', 'tsx', '--no-warnings'],
      },
    );
    const addresses = await waitForMessage<{
      apiUrl: string;
      databaseUrl: string;
    }>(child);
    const database = new pg.Client(addresses.databaseUrl);
    await database.connect();
    return new ServerProcess(
      child,
      addresses.apiUrl,
      addresses.databaseUrl,
      database,
    );
  }

  /** Freezes the server's clock at `time`. PostgreSQL's keeps running. */
  setTime(time: number) {
    return this.sendCommand({type: 'setTime', time});
  }

  /** Cuts every request in progress and builds the application again. */
  restart() {
    return this.sendCommand({type: 'restart'});
  }

  async terminateDatabaseConnections() {
    await this.database.query(`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND pid <> pg_backend_pid()
        AND backend_type = 'client backend'`);
  }

  /** Only for a server on another's database, which it then cannot drop. */
  kill() {
    return this.end(() => this.child.kill('SIGKILL'));
  }

  stop() {
    return this.end(() => this.child.disconnect());
  }

  private async end(endProcess: () => void) {
    if (this.child.connected) {
      const exit = once(this.child, 'exit');
      await this.database.end();
      endProcess();
      await exit;
    }
  }

  private async sendCommand(command: object) {
    this.child.send(command);
    await waitForMessage(this.child);
  }
}
