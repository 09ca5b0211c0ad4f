import {fork} from 'node:child_process';
import {createRequire} from 'node:module';
import pLimit from 'p-limit';

export interface SheetRow {
  /** As a spreadsheet application numbers it. */
  rowNumber: number;
  cells: string[];
}

export interface Sheet {
  /** `null` for a CSV file. */
  name: string | null;
  /** Without empty rows. */
  rows: SheetRow[];
}

export interface OpenRequest {
  content: Buffer;
  maxExpandedBytes: number;
  maxTextLength: number;
}

export type OpenResult =
  | {kind: 'text'; text: string}
  | {kind: 'workbook'; sheets: Sheet[]}
  | {kind: 'oversized'}
  | {kind: 'unreadable'};

export const MAX_EXPANDED_BYTES = 50_000_000;
const MAX_TEXT_LENGTH = 10_000_000;
const MAX_HEAP_MEBIBYTES = 256;
const TIMEOUT_MILLISECONDS = 20_000;
const WORKER_PATH = createRequire(import.meta.url).resolve(
  '#workers/openSpreadsheet.js',
);

const limitConcurrency = pLimit(2);

/**
 * Opens `content` in a child process. The parsers need about 60 MiB, and a tiny
 * workbook can describe billions of cells; neither may affect other requests.
 */
export function openSpreadsheet(content: Buffer): Promise<OpenResult> {
  return limitConcurrency(runWorker, {
    content,
    maxExpandedBytes: MAX_EXPANDED_BYTES,
    maxTextLength: MAX_TEXT_LENGTH,
  });
}

function runWorker(request: OpenRequest): Promise<OpenResult> {
  return new Promise((resolve, reject) => {
    const worker = fork(WORKER_PATH, {
      env: {},
      execArgv: [`--max-old-space-size=${MAX_HEAP_MEBIBYTES}`],
      serialization: 'advanced',
      stdio: 'ignore',
      timeout: TIMEOUT_MILLISECONDS,
    });
    worker.on('error', reject);
    worker.once('message', (result: OpenResult) => {
      resolve(result);
      worker.kill();
    });
    // A signal before the reply means that the heap limit or timeout was reached.
    worker.once('exit', (exitCode, signal) => {
      if (signal) {
        resolve({kind: 'oversized'});
      } else {
        reject(new Error(`${WORKER_PATH} exited with code ${exitCode}.`));
      }
    });
    worker.send(request);
  });
}
