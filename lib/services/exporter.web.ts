import { renderHtml } from '@/lib/documents/html';
import type { Doc } from '@/lib/documents/model';
import { renderText } from '@/lib/documents/text';

const FRAME_ID = 'print-frame';

export function removeExports() {
  document.getElementById(FRAME_ID)?.remove();
}

export async function exportText(doc: Doc) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([renderText(doc)], { type: 'text/plain;charset=utf-8' }),
  );
  link.download = `${doc.fileName}.txt`;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** In a browser expo-print prints the app's own page, so the document gets a frame of its own. */
export async function exportPdf(doc: Doc) {
  removeExports();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.title = doc.title;
  // With no width, each letter would be laid out on a line of its own, which takes seconds.
  frame.style.cssText = 'position: fixed; top: 0; width: 210mm; height: 0; visibility: hidden';
  frame.srcdoc = renderHtml(doc, { cssMargins: true });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
