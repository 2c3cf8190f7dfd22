import { readFile } from 'node:fs/promises';

import { pressButton } from './actions.ts';

/** Exports the current report. Decoding with `readFile` keeps a byte-order mark. */
export async function exportCsv(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export CSV'),
  ]);
  return {
    fileName: download.suggestedFilename(),
    content: await readFile(await download.path(), 'utf8'),
  };
}
