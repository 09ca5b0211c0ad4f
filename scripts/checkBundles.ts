// Checks what can be checked of a release without the Android SDK or Xcode.
import {spawnSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const BYTECODE_TARGET_BYTES = 7_000_000;
const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const DEVELOPMENT_SOURCE =
  /^(dev|e2e|scripts|server|domain\/testing)\/|node_modules\/(react-native-web|react-dom)\//;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Shows the command's standard output only when it fails. */
function runCommand(executable: string, args: string[]) {
  const {status, stdout, error} = spawnSync(executable, args, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (status !== 0) {
    console.error(
      `${error ?? stdout}\nCommand failed: ${executable} ${args.join(' ')}`,
    );
    process.exit(1);
  }
}

function runReactNative(command: string, options: Record<string, string>) {
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    command,
    ...flags,
  ]);
}

function buildBundle(platform: string): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  runReactNative('bundle', {
    platform,
    dev: 'false',
    // The native builds do not minify for Hermes either.
    minify: 'false',
    'entry-file': 'index.js',
    'assets-dest': path.join(OUTPUT_DIRECTORY, `${platform}-assets`),
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  });
  return bundlePath;
}

function findDevelopmentSources(bundlePath: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return sources
    .map(source =>
      path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/'),
    )
    .filter(source => DEVELOPMENT_SOURCE.test(source));
}

/** Returns the bytecode's size in bytes. */
function compileBytecode(bundlePath: string): number {
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  const bytecodePath = `${bundlePath}.hbc`;
  // These are the flags of the native builds, which keep debug information in the source map.
  runCommand(path.join(ROOT_DIRECTORY, compilerPath), [
    '-emit-binary',
    '-O',
    '-output-source-map',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}

const formatMegabytes = (byteCount: number) =>
  `${(byteCount / 1_000_000).toFixed(2)} MB`;

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

for (const platform of PLATFORMS) {
  const bundlePath = buildBundle(platform);
  const developmentSources = findDevelopmentSources(bundlePath);
  if (developmentSources.length > 0) {
    console.error(
      `The ${platform} bundle contains development code:\n${developmentSources.join('\n')}`,
    );
    process.exit(1);
  }
  const byteCount = compileBytecode(bundlePath);
  runReactNative('codegen', {
    platform,
    outputPath: path.join(OUTPUT_DIRECTORY, `${platform}-codegen`),
  });
  const comparison = byteCount <= BYTECODE_TARGET_BYTES ? 'within' : 'OVER';
  console.log(
    `${platform}: ${formatMegabytes(byteCount)} of bytecode, ${comparison} the target of ${formatMegabytes(BYTECODE_TARGET_BYTES)}`,
  );
}
