import { useRef } from 'react';
import type { Doc } from '@/lib/documents/model';
import { exportPdf, exportText } from '@/lib/services/exporter';
import { toast } from '@/lib/services/toast';

type ExportFormat = 'pdf' | 'text';

/** Gives the document to export, or null if it has already shown why there is none. */
export type DocSource = () => Promise<Doc | null>;

/** One PDF at a time. Cancelling a share sheet looks like success, so none is announced. */
export function useExport(source: DocSource, onSettled: () => void) {
  const underWay = useRef(false);
  return async (format: ExportFormat) => {
    if (underWay.current) return;
    // On iOS, sharing text may never settle, so it must not block the next try.
    underWay.current = format === 'pdf';
    try {
      const doc = await source();
      if (doc) await (format === 'pdf' ? exportPdf(doc) : exportText(doc));
    } catch {
      toast.failed(format === 'pdf' ? 'Export failed, try text' : 'Export failed, try again');
    }
    underWay.current = false;
    onSettled();
  };
}
