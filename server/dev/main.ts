import {buildApp} from '../src/app';
import {runCommand} from '../src/commands/runCommand';
import {listenUntilSignal} from '../src/listen';
import type {Mailer} from '../src/mail/mailer';
import {migrateDatabase} from '../src/migrations';
import {createDevelopmentConfig} from './config';
import {getDatabaseUrl, hasDatabase} from './databases';
import {createDemoDatabase} from './seed';

const printingMailer: Mailer = {
  async sendMail({to, subject, text}) {
    console.log(`Mail to ${to}: ${subject}\n\n${text}`);
  },
};

await runCommand(async () => {
  const databaseName = process.env.DEV_DATABASE_NAME || 'kilau_dev';
  const databaseUrl = getDatabaseUrl(databaseName);
  if (!(await hasDatabase(databaseName))) {
    await createDemoDatabase(databaseName);
  }
  await migrateDatabase(databaseUrl);

  const app = await buildApp({
    config: createDevelopmentConfig({
      ...process.env,
      DATABASE_URL: databaseUrl,
    }),
    mailer: printingMailer,
  });
  const address = await listenUntilSignal(app);
  console.log(`API listening at ${address}`);
});
