import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

interface ServerAddresses {
  apiUrl: string;
  databaseUrl: string;
}

export interface TemporaryServer extends ServerAddresses {
  /** Stops the server and drops its database. */
  stop(): Promise<void>;
}

/** Starts the real server in its own process, with its own packages and database. */
export async function startTemporaryServer(): Promise<TemporaryServer> {
  const child = fork('dev/temporaryServer.ts', {
    cwd: path.resolve(__dirname, '../server'),
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(child, 'exit');
  const addresses = await new Promise<ServerAddresses>((resolve, reject) => {
    child.once('message', resolve);
    exit.then(
      ([exitCode]) =>
        reject(new Error(`The server exited with code ${exitCode}.`)),
      reject,
    );
  });
  return {
    ...addresses,
    async stop() {
      if (child.connected) {
        child.disconnect();
      }
      await exit;
    },
  };
}
