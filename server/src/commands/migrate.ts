import {loadDatabaseUrl} from '../config';
import {migrateDatabase} from '../migrations';
import {runCommand} from './runCommand';

await runCommand(async () => {
  const names = await migrateDatabase(loadDatabaseUrl(process.env));
  console.log(
    names.length > 0
      ? `Applied migrations: ${names.join(', ')}`
      : 'The database is up to date.',
  );
});
