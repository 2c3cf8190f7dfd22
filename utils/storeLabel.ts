import escapeHtml from 'escape-html';
import { toString as renderQrCode } from 'qrcode';

import { LIGHT_COLORS } from '@/constants/colors';
import type { Store } from '@/types/api';

import { getActiveLanguage, t } from './locale';
import { encodeStoreLabel } from './scannedCodes';

/** At 4 bytes each, these fit within the 255 bytes that file systems allow for a name. */
const MAX_FILE_NAME_CHARACTERS = 60;
/** Characters that have a meaning in a path or a file URI. */
const RESERVED_CHARACTERS = /[\\/:*?"<>|#%[\]^\p{Cc}\s]+/gu;

// The label fits both A4 and US Letter. It uses borders for colour, because printers omit backgrounds.
const STYLESHEET = `
  @page { margin: 12mm; }
  body { margin: 0; color: ${LIGHT_COLORS.text}; font: 13pt/1.35 Roboto, system-ui, sans-serif; }
  main {
    max-width: 125mm; margin: 8mm auto; padding: 10mm; text-align: center; overflow-wrap: anywhere;
    border: 0.6mm solid ${LIGHT_COLORS.primary}; border-top-width: 8mm; border-radius: 8mm;
  }
  h1 { margin: 1mm 0 0; font-size: 28pt; line-height: 1.15; }
  h2 { margin: 0 0 2mm; font-size: 15pt; }
  p { margin: 0; color: ${LIGHT_COLORS.textMuted}; }
  svg { display: block; width: 100mm; max-width: 100%; margin: 0 auto; }`;

export async function buildStoreLabelHtml(store: Store, organisationName: string): Promise<string> {
  const codeSvg = await renderQrCode(encodeStoreLabel(store.storeCode), {
    type: 'svg',
    // Level Q still scans when a quarter of the printed code is damaged.
    errorCorrectionLevel: 'Q',
  });
  return `<!doctype html>
<html lang="${getActiveLanguage()}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>${escapeHtml(store.name)}</title>
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <main>
      <p>${escapeHtml(organisationName)}</p>
      <h1>${escapeHtml(store.name)}</h1>
      <div role="img" aria-label="${escapeHtml(t('stores.label.codeLabel'))}">${codeSvg}</div>
      <h2>${escapeHtml(t('stores.label.instruction'))}</h2>
      <p>${escapeHtml(t('stores.label.clockNote'))}</p>
    </main>
  </body>
</html>`;
}

export function buildStoreLabelFileName(storeName: string): string {
  const name = t('stores.label.fileName', { name: storeName }).replace(RESERVED_CHARACTERS, ' ');
  return `${Array.from(name).slice(0, MAX_FILE_NAME_CHARACTERS).join('').trim()}.pdf`;
}
