// The child process of dev/simulation/ServerProcess.ts: the real server, whose
// parent sets its clock and restarts it. Without an argument it creates its own
// database, and drops it when the parent goes away.
import {once} from 'node:events';
import {mock} from 'node:test';
import {buildApp} from '../src/app';
import {createDevelopmentConfig} from './config';
import {createTemporaryDatabase} from './databases';

type Command = {type: 'setTime'; time: number} | {type: 'restart'};

const stopRequest = Promise.race(
  ['disconnect', 'SIGINT', 'SIGTERM'].map(event => once(process, event)),
);
const [existingUrl] = process.argv.slice(2);
const database = existingUrl ? null : await createTemporaryDatabase();
const databaseUrl = existingUrl ?? database?.url;

async function startApp(port: number) {
  const app = await buildApp({
    config: createDevelopmentConfig({
      DATABASE_URL: databaseUrl,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    }),
    mailer: null,
  });
  return {app, apiUrl: await app.listen({host: '127.0.0.1', port})};
}

try {
  let {app, apiUrl} = await startApp(0);

  async function runCommand(command: Command) {
    if (command.type === 'setTime') {
      mock.timers.reset();
      mock.timers.enable({apis: ['Date'], now: command.time});
    } else {
      app.server.closeAllConnections();
      await app.close();
      ({app, apiUrl} = await startApp(Number(new URL(apiUrl).port)));
    }
    process.send?.({});
  }

  process.on('message', (command: Command) => void runCommand(command));
  process.send?.({apiUrl, databaseUrl});
  await stopRequest;
  await app.close();
} finally {
  await database?.drop();
}
