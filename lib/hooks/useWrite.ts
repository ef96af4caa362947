import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import type { Command } from '@/lib/commands/command';
import { commit, reportFailure } from './commit';

export type Write<Input, Result = void> = (
  input: Input,
  onDone?: (result: Result) => void,
) => Promise<void>;

/**
 * A command as a stable callback. `onDone` runs only once the write is stored; a failure shows a
 * toast. The same input given again before the screen has caught up is a double tap.
 */
export function useWrite<Input, Result>(command: Command<Input, Result>): Write<Input, Result> {
  const underWay = useRef(new Set<string>());
  const { mutateAsync } = useMutation({
    mutationFn: (input: Input) => commit(command, input),
    onError: reportFailure,
  });

  return useCallback(
    async (input, onDone) => {
      const key = JSON.stringify([input]);
      if (underWay.current.has(key)) return;
      underWay.current.add(key);
      const stored = await mutateAsync(input).catch(() => null);
      if (stored) onDone?.(stored.result);
      await stored?.refreshed;
      underWay.current.delete(key);
    },
    [mutateAsync],
  );
}
