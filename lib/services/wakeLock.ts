import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createQueue } from './queue';

const TAG = 'running-run';
// A release that overtakes its activation would leak the lock.
const enqueue = createQueue();

/** A device that refuses just dims as usual, which the timer does not mind. */
export const keepScreenOn = (on: boolean) =>
  enqueue(() => (on ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG))).catch(
    () => undefined,
  );
