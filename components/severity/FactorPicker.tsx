import { useState } from 'react';
import { OptionGroup, OptionRow } from '@/components/forms/choices';
import { LinkPanel } from '@/components/ui/panels';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import type { SeverityFactor } from '@/lib/schemas/content';

type Props = {
  factor: SeverityFactor;
  picked: number | undefined;
  flagged: boolean;
  onPick: (index: number) => void;
};

export function FactorPicker({ factor, picked, flagged, onPick }: Props) {
  const [open, setOpen] = useState(false);
  const option = factor.options[picked ?? -1];
  const missing = flagged && !option;
  return (
    <>
      <LinkPanel
        testID={`factor-${factor.id}`}
        title={factor.name}
        flagged={missing}
        onPress={() => setOpen(true)}
      >
        <Txt tone={missing ? 'error' : option ? 'ink' : 'muted'}>
          {option?.label ?? (missing ? 'Needs an answer' : 'Not set')}
        </Txt>
      </LinkPanel>
      {open && (
        <Sheet title={factor.question} onClose={() => setOpen(false)}>
          <OptionGroup label={factor.name}>
            {factor.options.map(({ label, value }, index) => (
              <OptionRow
                key={label}
                once
                testID={`option-${index}`}
                lead={`${value}`}
                label={label}
                checked={picked === index}
                onPress={() => {
                  onPick(index);
                  setOpen(false);
                }}
              />
            ))}
          </OptionGroup>
        </Sheet>
      )}
    </>
  );
}
