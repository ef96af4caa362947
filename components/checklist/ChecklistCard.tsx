import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CheckRow } from '@/components/forms/choices';
import { NoteField } from '@/components/forms/NoteField';
import { TextButton } from '@/components/ui/buttons';
import { layout, Row } from '@/components/ui/layout';
import { Panel } from '@/components/ui/panels';
import { Txt } from '@/components/ui/Txt';
import { LIMITS } from '@/constants/limits';
import type { ChecklistChange } from '@/lib/commands/checklist';
import { categoryName } from '@/lib/content/categories';
import { useChecklistNote } from '@/lib/hooks/useChecklist';
import type { ChecklistItem } from '@/lib/schemas/content';
import type { ChecklistState } from '@/lib/schemas/study';

type Props = {
  item: ChecklistItem;
  state: ChecklistState | undefined;
  onTick: (change: ChecklistChange) => void;
};

export const ChecklistCard = memo(function ChecklistCard({ item, state, onTick }: Props) {
  const [note, setNote] = useState(state?.overlongNote ?? state?.note ?? '');
  const [open, setOpen] = useState(!!state?.overlongNote);
  const { save, retry } = useChecklistNote();
  const itemId = item.id;
  return (
    <Panel gap="xs" style={styles.card}>
      <CheckRow
        label={item.text}
        checked={!!state?.done}
        onPress={() => onTick({ itemId, done: !state?.done })}
      />
      {open || retry || note.length > LIMITS.note ? (
        <NoteField
          about={item.text}
          value={note}
          retry={retry}
          onChangeText={(text) => {
            setNote(text);
            save({ itemId, note: text });
          }}
        />
      ) : (
        !!note && <Txt>{note}</Txt>
      )}
      <Row>
        <Txt kind="caption" style={layout.grow}>
          {categoryName(item.categoryId)}
        </Txt>
        <TextButton
          icon={open ? 'expand-less' : 'edit'}
          label="Note"
          aria-expanded={open}
          onPress={() => setOpen(!open)}
        />
      </Row>
    </Panel>
  );
});

const styles = StyleSheet.create({ card: { paddingBottom: 2 } });
