// The child process of dev/startTemporaryServer.ts: the real server on a free
// port and a database of its own, which is dropped when the parent goes away.
import {once} from 'node:events';
import {buildApp} from '../src/app';
import type {Mail} from '../src/mail/mailer';
import {createDevelopmentConfig} from './config';
import {createTemporaryDatabase} from './databases';

const stopRequest = Promise.race(
  ['disconnect', 'SIGINT', 'SIGTERM'].map(event => once(process, event)),
);
const database = await createTemporaryDatabase();
const mails: Mail[] = [];
try {
  const app = await buildApp({
    config: createDevelopmentConfig({DATABASE_URL: database.url}),
    mailer: {sendMail: async mail => void mails.push(mail)},
  });
  // Stands in for the inbox in the password reset tests.
  app.get('/dev/mail', {config: {isPublic: true}}, async () => mails);
  const apiUrl = await app.listen({host: '127.0.0.1', port: 0});
  process.send?.({apiUrl, databaseUrl: database.url});
  await stopRequest;
  await app.close();
} finally {
  await database.drop();
}
