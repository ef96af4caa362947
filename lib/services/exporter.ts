import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { renderHtml } from '@/lib/documents/html';
import { PAGE, type Doc } from '@/lib/documents/model';
import { renderText } from '@/lib/documents/text';
import { createQueue } from './queue';

/** Android passes shared text through a small system buffer, so longer text goes as a file. */
const LONGEST_MESSAGE = 50_000;
const PRINT_TIMEOUT_MS = 60_000;

// Parallel renders can hang on Android.
const enqueue = createQueue();

/** expo-print writes here and never cleans up. Text files go beside its PDFs. */
const exportFolder = () => new Directory(Paths.cache, 'Print');

/** The receiving app may read a file late, so files stay until the next export or launch. */
export function removeExports() {
  const folder = exportFolder();
  if (folder.exists) folder.delete();
}

export async function exportText(doc: Doc) {
  const message = renderText(doc);
  if (message.length <= LONGEST_MESSAGE) {
    await Share.share({ message, title: doc.title }, { subject: doc.title });
    return;
  }
  removeExports();
  const file = new File(exportFolder(), `${doc.fileName}.txt`);
  file.create({ intermediates: true });
  file.write(message);
  await shareAsync(file.uri, { mimeType: 'text/plain', dialogTitle: doc.title });
}

function printPdf(doc: Doc) {
  const { width, height, margin } = PAGE;
  // iOS takes page margins as an option, and Android as CSS.
  const ios = Platform.OS === 'ios';
  const margins = ios ? { top: margin, right: margin, bottom: margin, left: margin } : undefined;
  const html = renderHtml(doc, { cssMargins: !ios });
  return new Promise<{ uri: string }>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The PDF took too long.')), PRINT_TIMEOUT_MS);
    printToFileAsync({ html, width, height, margins, textZoom: 100 })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export async function exportPdf(doc: Doc) {
  const file = await enqueue(async () => {
    removeExports();
    const printed = new File((await printPdf(doc)).uri);
    printed.rename(`${doc.fileName}.pdf`);
    return printed;
  });
  await shareAsync(file.uri, { mimeType: 'application/pdf', dialogTitle: doc.title });
}
