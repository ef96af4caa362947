import { awardAchievements } from '@/lib/commands/achievements';
import type { Command } from '@/lib/commands/command';
import { getRepository } from '@/lib/db/connection';
import { ErasedError } from '@/lib/db/repository';
import { clock } from '@/lib/services/clock';
import { toast } from '@/lib/services/toast';
import { currentSettings } from '@/lib/stores/settings';
import { queryClient } from './queryClient';
import type { Reading } from './useStored';

/**
 * The one road for writes: the command and any achievement it earns in one transaction, then
 * fresh reads for the screens that show what changed.
 */
export async function commit<Input, Result>(command: Command<Input, Result>, input: Input) {
  const now = clock.now();
  const repository = await getRepository();
  const { result, changed } = await repository.transaction(async ({ writer, changed }) => {
    const result = await command(writer, input, now);
    await awardAchievements(writer, { changed, bestStreak: currentSettings().bestStreak }, now);
    return { result, changed };
  });
  const refreshed = queryClient.invalidateQueries({
    predicate: ({ state }) =>
      !!(state.data as Partial<Reading<unknown>> | undefined)?.tables?.some((table) =>
        changed.has(table),
      ),
  });
  return { result, refreshed };
}

/** Erase drops the writes that were waiting behind it, which is no failure. */
export function reportFailure(error: unknown) {
  if (!(error instanceof ErasedError)) toast.failedWrite();
}
