import {buildApp} from './app';
import {runCommand} from './commands/runCommand';
import {loadConfig} from './config';
import {listenUntilSignal} from './listen';
import {createSmtpMailer} from './mail/mailer';

await runCommand(async () => {
  const config = loadConfig(process.env);
  const mailer = config.smtpUrl
    ? createSmtpMailer(config.smtpUrl, config.mailFrom)
    : null;
  await listenUntilSignal(await buildApp({config, mailer}));
});
