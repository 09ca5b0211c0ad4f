// Starts the API, Metro and the browser preview, and stops them together.
import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {stripVTControlCharacters} from 'node:util';
import {TEST_LOGINS, TEST_PASSWORD} from '../dev/testLogins';

interface Service {
  name: string;
  workingDirectory: string;
  nodeArguments: string[];
  /** Matches the output line that announces readiness, and captures the address. */
  readyPattern: RegExp;
}

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

const SHUTDOWN_GRACE_MS = 3_000;

const API: Service = {
  name: 'api',
  workingDirectory: SERVER_DIRECTORY,
  nodeArguments: ['--import', 'tsx', 'dev/main.ts'],
  readyPattern: /^API listening at (\S+)/,
};
const METRO: Service = {
  name: 'metro',
  workingDirectory: ROOT_DIRECTORY,
  nodeArguments: [
    'node_modules/react-native/cli.js',
    'start',
    '--no-interactive',
  ],
  readyPattern: /Starting dev server on (http\S+)/,
};
const PREVIEW: Service = {
  name: 'preview',
  workingDirectory: ROOT_DIRECTORY,
  nodeArguments: [
    'node_modules/vite/bin/vite.js',
    '--config',
    'dev/vite.config.mjs',
  ],
  readyPattern: /Local:\s+(\S+)/,
};

/** Blank lines and banners, which would scroll the addresses out of view. */
const HIDDEN_LINE = /^\s*$|[░▒▓]|Welcome to Metro|Fast - Scalable|use --host/;

const children: ChildProcess[] = [];
let isStopping = false;

function stopServices(exitCode: number, delayMs = 0) {
  if (!isStopping) {
    isStopping = true;
    process.exitCode = exitCode;
    setTimeout(() => children.forEach(child => child.kill()), delayMs).unref();
  }
}

/** Resolves to the service's address. Its later output is shown with its name. */
function startService({
  name,
  workingDirectory,
  nodeArguments,
  readyPattern,
}: Service): Promise<string> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: workingDirectory,
    // Vite exits when its standard input ends.
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  children.push(child);
  once(child, 'exit').then(() => stopServices(1));

  return new Promise(resolve => {
    let address: string | undefined;
    createInterface({input: child.stdout}).on('line', styledLine => {
      const line = stripVTControlCharacters(styledLine);
      if (address && !HIDDEN_LINE.test(line)) {
        console.log(`[${name}] ${line}`);
      }
      address ??= readyPattern.exec(line)?.[1];
      if (address) {
        resolve(address);
      }
    });
  });
}

async function startDevelopment() {
  console.log('Preparing the development database…');
  const apiUrl = await startService(API);
  process.env.VITE_API_URL = apiUrl;
  const [metroUrl, previewUrl] = await Promise.all(
    [METRO, PREVIEW].map(startService),
  );

  const logins = Object.entries(TEST_LOGINS).map(
    ([role, {email}]) => `  ${email.padEnd(20)} ${role}`,
  );
  console.log(`
Preview  ${previewUrl}
API      ${apiUrl}
Metro    ${metroUrl}

Test logins, with the password ${TEST_PASSWORD}:
${logins.join('\n')}

Press Ctrl-C to stop.
`);
}

if (existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
  // Ctrl-C also reaches the children, and a second signal would cut the API's graceful shutdown short.
  process.on('SIGINT', () => stopServices(0, SHUTDOWN_GRACE_MS));
  process.on('SIGTERM', () => stopServices(0));
  startDevelopment();
} else {
  console.error('The server has no packages. Run: npm ci --prefix server');
  process.exitCode = 1;
}
