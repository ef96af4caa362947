import { reloadAppAsync } from 'expo';
import { causeOf, TroublePage } from '@/components/ui/TroublePage';

/** How a browser says that another tab holds the database's files. */
const HELD_ELSEWHERE = /NoModificationAllowedError|Access Handle|Invalid VFS state/;

export function StorageFailureScreen({ error }: { error: unknown }) {
  const cause = causeOf(error);
  return (
    <TroublePage
      level="standalone"
      title="Could not open your data"
      hint={`${HELD_ELSEWHERE.test(cause) ? 'The app is open in another tab. Close that tab, then try again.' : cause}\n\nNothing was changed or deleted.`}
      onRetry={reloadAppAsync}
    />
  );
}
