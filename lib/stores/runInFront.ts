import { create } from 'zustand';

/** The run whose stepper is the screen in front, if any. */
export const useRunInFront = create<{ runId: string | null }>(() => ({ runId: null }));
