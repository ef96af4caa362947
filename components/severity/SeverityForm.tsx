import { useRef, useState } from 'react';
import { View } from 'react-native';
import { FormDialog } from '@/components/forms/FormDialog';
import { ActionButton, TextButton } from '@/components/ui/buttons';
import { Gauge } from '@/components/ui/Gauge';
import { Pill } from '@/components/ui/indicators';
import { Row, Stack } from '@/components/ui/layout';
import { RetrySave } from '@/components/ui/messages';
import { PageFrame } from '@/components/ui/PageFrame';
import { ScrollBody, type Scroller } from '@/components/ui/ScrollBody';
import { Txt } from '@/components/ui/Txt';
import { LIMITS } from '@/constants/limits';
import factors from '@/content/severity-factors.json';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useDraft } from '@/lib/hooks/useDraft';
import { useSaveIncident } from '@/lib/hooks/useIncidents';
import type { Stored } from '@/lib/hooks/useStored';
import { counted } from '@/lib/rules/format';
import { rateSeverity } from '@/lib/rules/severity';
import type { Draft } from '@/lib/schemas/assessment';
import { titleForm } from '@/lib/schemas/forms';
import { toast } from '@/lib/services/toast';
import { FactorPicker } from './FactorPicker';
import { RunLinkPicker } from './RunLinkPicker';

type Props = { source: Stored<Draft>; initial: Draft; onHistory: () => void; onSaved: () => void };

export function SeverityForm({ source, initial, onHistory, onSaved }: Props) {
  const { draft, answer, type, retry } = useDraft(initial);
  const [flagged, setFlagged] = useState(false);
  const [naming, setNaming] = useState(false);
  const scroller = useRef<Scroller>(null);
  const firstGap = useRef<View>(null);
  const save = useSaveIncident();

  const { score, rating, unset } = rateSeverity(factors, draft.answers);
  useAnnouncement(`${rating} ${score}`);
  const runId = draft.text.runId ?? draft.owner;
  const gap = factors.find(({ id }) => draft.answers[id] === undefined);
  const obstacle = unset
    ? `Set ${counted(unset, 'more factor')} to save.`
    : rating === 'None' && 'A rating of None cannot be saved.';

  function onSave() {
    setFlagged(true);
    if (firstGap.current) scroller.current?.scrollToView(firstGap.current);
    if (obstacle) toast.failed(obstacle);
    else setNaming(true);
  }

  return (
    <PageFrame
      title="Severity"
      source={source}
      actions={<TextButton icon="history" label="Incidents" onPress={onHistory} />}
      pinned={
        <>
          <Row gap="md">
            <Gauge size={72} share={score / 10}>
              <Txt kind="title" testID="live-score" aria-live="polite">
                {score.toFixed(1)}
              </Txt>
            </Gauge>
            <Stack grow gap="xs">
              <Row>
                <Pill word={rating} />
              </Row>
              <Txt kind="small">
                {unset
                  ? `Provisional: ${factors.length - unset} of ${factors.length} set`
                  : 'CVSS-style rating, from 0 to 10'}
              </Txt>
            </Stack>
          </Row>
          <RetrySave retry={retry} />
        </>
      }
      footer={
        <ActionButton
          grow
          testID="save"
          label="Save as incident"
          blocked={!!obstacle}
          onPress={onSave}
        />
      }
    >
      <ScrollBody ref={scroller}>
        {factors.map((factor) => (
          <View key={factor.id} ref={factor === gap ? firstGap : null} collapsable={false}>
            <FactorPicker
              factor={factor}
              picked={draft.answers[factor.id]}
              flagged={flagged}
              onPick={(index) => answer(factor.id, index)}
            />
          </View>
        ))}
        <RunLinkPicker runId={runId} onPick={(id) => type({ runId: id })} />
      </ScrollBody>
      {naming && (
        <FormDialog
          title="Save this incident"
          schema={titleForm}
          fields={{ title: { label: 'Title', limit: LIMITS.title, testID: 'title-input' } }}
          initial={draft.text}
          onType={type}
          confirmLabel="Save"
          onSubmit={({ title }) =>
            save({ title, picks: draft.answers, runId: runId || null, draftId: draft.id }, onSaved)
          }
          onClose={() => setNaming(false)}
        />
      )}
    </PageFrame>
  );
}
