import { useCallback, useRef, useState } from 'react';
import type { Command } from '@/lib/commands/command';
import { commit, reportFailure } from './commit';

/**
 * Saves input as it changes, with no delay in which a kill could lose it. While one write waits
 * its turn in the queue, newer input replaces what it will store.
 */
export function useAutosave<Input>(command: Command<Input, unknown>) {
  const [failed, setFailed] = useState(false);
  const newest = useRef<{ input: Input; waiting: boolean }>(null);

  const save = useCallback(
    (input: Input) => {
      if (newest.current?.waiting) {
        newest.current.input = input;
        return;
      }
      const job = { input, waiting: true };
      newest.current = job;
      commit((db, _, now) => {
        job.waiting = false;
        return command(db, job.input, now);
      }, undefined).then(
        () => setFailed(false),
        (error) => {
          job.waiting = false;
          setFailed(true);
          reportFailure(error);
        },
      );
    },
    [command],
  );

  const retry = useCallback(() => {
    if (newest.current) save(newest.current.input);
  }, [save]);

  return { save, retry: failed ? retry : null };
}
