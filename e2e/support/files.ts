import {readFile} from 'node:fs/promises';
import type {Locator} from '@playwright/test';

/** Taps `button` and answers the file picker that it opens with a CSV file. */
export async function pickCsvFile(
  button: Locator,
  content: string,
  name = 'pelanggan.csv',
) {
  const fileChooser = button.page().waitForEvent('filechooser');
  await button.click();
  await (
    await fileChooser
  ).setFiles({name, mimeType: 'text/csv', buffer: Buffer.from(content)});
}

/** Taps `button` and returns the file that reaches the share sheet. */
export async function receiveSharedFile(button: Locator) {
  const pendingDownload = button.page().waitForEvent('download');
  await button.click();
  const download = await pendingDownload;
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path()),
  };
}
