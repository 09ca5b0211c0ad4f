import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const HERMES_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermes',
  linux: 'linux64-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

/**
 * Bundles `entryPath` with Metro, as a release is, and runs it on the Hermes VM.
 * Returns what it wrote with the VM's global `print`.
 */
export function runOnHermes(entryPath: string): string {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'kilau-hermes-'));
  const bundlePath = path.join(outputDirectory, 'bundle.js');
  const options = {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
  } as const;
  try {
    execFileSync(
      process.execPath,
      [
        'node_modules/react-native/cli.js',
        'bundle',
        '--platform=android',
        '--dev=false',
        '--minify=false',
        `--entry-file=${entryPath}`,
        `--bundle-output=${bundlePath}`,
      ],
      options,
    );
    return execFileSync(
      path.join(
        ROOT_DIRECTORY,
        'node_modules/hermes-engine-cli',
        HERMES_PATHS[process.platform] ?? '',
      ),
      ['-w', bundlePath],
      options,
    );
  } finally {
    rmSync(outputDirectory, {recursive: true});
  }
}
