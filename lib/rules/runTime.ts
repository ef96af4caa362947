import type { Phase } from '@/constants/vocabulary';
import type { Moment, Run } from '@/lib/schemas/run';
import { MINUTE, SECOND, toIso } from './arithmetic';

/** Smaller differences between the two clocks are routine synchronization. */
export const CLOCK_TOLERANCE = 10 * SECOND;

/**
 * The time since the run was last banked. The wall clock counts sleep and time with the app
 * closed, but can be set back; the steady clock cannot, but stops in sleep. The larger is right.
 */
export function openSpan({ banked }: Run, now: Moment) {
  const wall = now.wall - banked.wall;
  const steady = now.launch === banked.launch ? now.uptime - banked.uptime : 0;
  const ms = Math.max(wall, steady, 0);
  return { ms, setBackMs: ms - wall, disagreementMs: Math.abs(wall - steady) };
}

export function needsBanking(run: Run, now: Moment) {
  const { ms, disagreementMs } = openSpan(run, now);
  return ms >= MINUTE || disagreementMs >= CLOCK_TOLERANCE;
}

/** The run with its open span added to its totals. */
export function bank(run: Run, now: Moment): Run {
  const { ms } = openSpan(run, now);
  const aged = { ...run, banked: now, ageMs: run.ageMs + ms };
  if (run.state !== 'running') return aged;
  return {
    ...aged,
    runningSince: toIso(now.wall),
    elapsedMs: run.elapsedMs + ms,
    phaseMs: { ...run.phaseMs, [run.currentPhase]: run.phaseMs[run.currentPhase] + ms },
  };
}

export const activeMs = (run: Run, now: Moment) => bank(run, now).elapsedMs;

export const phaseTimeMs = (run: Run, phase: Phase, now: Moment) => bank(run, now).phaseMs[phase];

/** Whatever is not active is paused, which includes time taken off by a correction. */
export function runTotals(run: Run, now: Moment) {
  const { elapsedMs, ageMs, finishedAgeMs } = bank(run, now);
  const totalMs = Math.max(finishedAgeMs ?? ageMs, elapsedMs);
  // Shown in whole seconds, active and paused must still add up to the total.
  const whole = (ms: number) => ms - (ms % SECOND);
  return { totalMs, activeMs: elapsedMs, pausedMs: whole(totalMs) - whole(elapsedMs) };
}

/** From detection (or the start, if none was given) to a phase's end. Null if it has not ended. */
export function detectionToEndOf(run: Run, phase: Phase) {
  const endAge = run.phaseEndAgeMs[phase];
  if (endAge === undefined) return null;
  return endAge + Date.parse(run.startedAt) - Date.parse(run.detectedAt ?? run.startedAt);
}
