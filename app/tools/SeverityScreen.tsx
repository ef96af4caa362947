import { SeverityForm } from '@/components/severity/SeverityForm';
import { PageFrame } from '@/components/ui/PageFrame';
import { useStoredDraft } from '@/lib/hooks/useStoredDraft';
import { toast } from '@/lib/services/toast';
import type { ToolsProps } from '../routes';

export function SeverityScreen({ route, navigation }: ToolsProps<'Severity'>) {
  const runId = route.params?.runId ?? '';
  const source = useStoredDraft(`${runId}/severity`, runId);
  if (!source.data) return <PageFrame title="Severity" source={source} />;
  return (
    <SeverityForm
      key={runId}
      source={source}
      initial={source.data}
      onHistory={() => navigation.navigate('Incidents')}
      onSaved={() => {
        toast.done('Incident saved');
        if (runId) navigation.goBack();
        else navigation.popTo('Incidents');
      }}
    />
  );
}
