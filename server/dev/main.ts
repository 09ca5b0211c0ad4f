import {buildApp} from '../src/app';
import {runCommand} from '../src/commands/runCommand';
import {listenUntilSignal} from '../src/listen';
import type {Mailer} from '../src/mail/mailer';
import {migrateDatabase} from '../src/migrations';
import {createDevelopmentConfig} from './config';
import {createDatabaseIfMissing, getDatabaseUrl} from './databases';
import {seedDemoShop} from './seed';

const printingMailer: Mailer = {
  async sendMail({to, subject, text}) {
    console.log(`Mail to ${to}: ${subject}\n\n${text}`);
  },
};

await runCommand(async () => {
  const databaseName = process.env.DEV_DATABASE_NAME || 'kilau_dev';
  const databaseUrl = getDatabaseUrl(databaseName);
  await createDatabaseIfMissing(databaseName);
  await migrateDatabase(databaseUrl);

  const app = await buildApp({
    config: createDevelopmentConfig({
      ...process.env,
      DATABASE_URL: databaseUrl,
    }),
    mailer: printingMailer,
  });
  await seedDemoShop(app);
  const address = await listenUntilSignal(app);
  console.log(`API listening at ${address}`);
});
