import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {startTemporaryServer} from '../../dev/startTemporaryServer';
import {publishEnvironment} from './environment';

/** Builds the preview into `outputDirectory` and serves it on a free port. */
async function startPreview(apiUrl: string, outputDirectory: string) {
  const {build, preview} = await import('vite');
  process.env.VITE_API_URL = apiUrl;
  const config = {
    configFile: path.resolve(__dirname, '../../dev/vite.config.mjs'),
    logLevel: 'error' as const,
    build: {outDir: outputDirectory, reportCompressedSize: false},
    preview: {host: '127.0.0.1', port: 0},
  };
  await build(config);
  return preview(config);
}

/** Nothing here is shared between runs, so several can overlap on one machine. */
export default async function startServers() {
  const server = await startTemporaryServer();
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'kilau-preview-'));
  const cleanUp = async () => {
    await server.stop();
    await rm(outputDirectory, {recursive: true});
  };

  try {
    const previewServer = await startPreview(server.apiUrl, outputDirectory);
    publishEnvironment({
      apiUrl: server.apiUrl,
      databaseUrl: server.databaseUrl,
      previewUrl: String(previewServer.resolvedUrls?.local[0]),
    });
    return async () => {
      await previewServer.close();
      await cleanUp();
    };
  } catch (error) {
    await cleanUp();
    throw error;
  }
}
