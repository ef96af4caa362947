import { latestResults } from '@/lib/commands/assessments';
import { deleteReport, takeSnapshot } from '@/lib/commands/reports';
import type { Doc } from '@/lib/documents/model';
import { reportDocument } from '@/lib/documents/reportDocument';
import { TREND_LENGTH } from '@/lib/rules/trend';
import { toast } from '@/lib/services/toast';
import { usePaged, useStored } from './useStored';
import { useWrite } from './useWrite';

export const useReportOverview = () =>
  usePaged(
    ['reports'],
    async (db, limit) => ({
      results: await latestResults(db),
      rows: await db.list('reports', { limit }),
    }),
    TREND_LENGTH,
  );

export const useSnapshot = (id: string) => useStored(['report', id], (db) => db.get('reports', id));

export const useTakeSnapshot = () => useWrite(takeSnapshot);
export const useDeleteSnapshot = () => useWrite(deleteReport);

/** An export always renders a snapshot, so one is generated first if the results have changed. */
export function useCurrentReportDocument() {
  const snapshot = useTakeSnapshot();
  return async () => {
    let doc: Doc | null = null;
    await snapshot({ reuse: true }, ({ report, isNew }) => {
      if (isNew) toast.done('Generated a new snapshot for this export');
      doc = reportDocument(report);
    });
    return doc;
  };
}
