import {readFile, writeFile} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {createDevelopmentConfig} from '../dev/config';
import {withTemporaryDatabase} from '../dev/databases';
import {buildApp} from '../src/app';

const OUTPUT_FILE = new URL('../openapi.json', import.meta.url);

async function generateDocument(databaseUrl: string): Promise<string> {
  const config = createDevelopmentConfig({DATABASE_URL: databaseUrl});
  const app = await buildApp({config, mailer: null});
  try {
    await app.ready();
    return `${JSON.stringify(app.swagger(), null, 2)}\n`;
  } finally {
    await app.close();
  }
}

const {values} = parseArgs({options: {check: {type: 'boolean'}}});
// The application refuses to become ready without a migrated database.
const document = await withTemporaryDatabase(generateDocument);

if (!values.check) {
  await writeFile(OUTPUT_FILE, document);
} else if (document !== (await readFile(OUTPUT_FILE, 'utf8'))) {
  console.error('openapi.json is out of date. Run `npm run openapi`.');
  process.exitCode = 1;
}
