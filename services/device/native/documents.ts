import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export async function printHtml(html: string): Promise<void> {
  await printAsync({ html }).catch((error: Error & { code?: string }) => {
    if (error.code !== PRINT_CANCELLED_CODE) throw error;
  });
}

export async function shareHtmlAsPdf(html: string, fileName: string): Promise<void> {
  const { uri } = await printToFileAsync({ html });
  const namedFile = new File(Paths.cache, fileName);
  await new File(uri).move(namedFile, { overwrite: true });
  await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export async function shareCsv(bytes: Uint8Array, fileName: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
