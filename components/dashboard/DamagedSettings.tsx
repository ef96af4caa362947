import { Callout } from '@/components/ui/messages';
import { useSettingsStore } from '@/lib/stores/settings';

export function DamagedSettings() {
  const damaged = useSettingsStore((state) => state.damaged);
  return (
    damaged && (
      <Callout problem>
        Some settings could not be read, so their defaults are in use. Your saved work is not
        affected.
      </Callout>
    )
  );
}
