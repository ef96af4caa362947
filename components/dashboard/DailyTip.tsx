import { Labelled, Panel } from '@/components/ui/panels';
import tips from '@/content/tips.json';
import { useTicking } from '@/lib/hooks/useTicking';
import { itemOfTheDay } from '@/lib/rules/streak';

export function DailyTip() {
  const tip = useTicking((now) => itemOfTheDay(tips, now.wall)?.text);
  return (
    <Panel ruled>
      <Labelled label="Tip of the day">{tip ?? ''}</Labelled>
    </Panel>
  );
}
