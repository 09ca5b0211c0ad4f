import {rm} from 'node:fs/promises';
import {build} from 'esbuild';
import packageJson from '../package.json';

const OUTPUT_DIRECTORY = 'dist';

await rm(OUTPUT_DIRECTORY, {recursive: true, force: true});
await build({
  entryPoints: {
    server: 'src/server.ts',
    migrate: 'src/commands/migrate.ts',
    afterRestore: 'src/commands/afterRestore.ts',
  },
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // @kilau/domain is TypeScript source, so it is the one bundled dependency.
  external: Object.keys(packageJson.dependencies).filter(
    name => name !== '@kilau/domain',
  ),
  logLevel: 'info',
});
