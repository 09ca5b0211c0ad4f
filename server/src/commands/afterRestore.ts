import {loadDatabaseUrl} from '../config';
import {prepareRestoredDatabase} from '../restore';
import {runCommand} from './runCommand';

await runCommand(async () => {
  await prepareRestoredDatabase(loadDatabaseUrl(process.env));
  console.log('Set a new sync epoch and skipped device codes.');
});
