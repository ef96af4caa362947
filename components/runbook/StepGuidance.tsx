import { Pill } from '@/components/ui/indicators';
import { Row } from '@/components/ui/layout';
import { Labelled } from '@/components/ui/panels';
import type { RunStep } from '@/lib/schemas/run';

export function StepGuidance({ step }: { step: RunStep }) {
  return step.how ? (
    <>
      <Labelled label="How">{step.how}</Labelled>
      <Labelled label="Done when">{step.doneWhen}</Labelled>
    </>
  ) : null;
}

export function DoFirstMark() {
  return (
    <Row>
      <Pill strong word="Do first" />
    </Row>
  );
}
