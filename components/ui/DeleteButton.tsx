import { useState } from 'react';
import { GlyphButton } from './buttons';
import { Dialog } from './Dialog';

type Props = { what: string; consequence: string; onDelete: (close: () => void) => void };

/** A bin that asks first. */
export function DeleteButton({ what, consequence, onDelete }: Props) {
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  return (
    <>
      <GlyphButton
        icon="delete-outline"
        tone="error"
        label={`Delete ${what}`}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title={`Delete ${what}?`}
          message={consequence}
          confirm={{ label: 'Delete', danger: true, onPress: () => onDelete(close) }}
          onClose={close}
        />
      )}
    </>
  );
}
