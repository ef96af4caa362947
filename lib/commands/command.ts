import type { Writer } from '@/lib/db/session';
import type { Moment } from '@/lib/schemas/run';

/** One user action. All that it writes is stored in one transaction. */
export type Command<Input, Result = void> = (
  db: Writer,
  input: Input,
  now: Moment,
) => Promise<Result>;

/** The same action repeated within this many milliseconds is a double tap. */
const DOUBLE_TAP_MS = 1000;

export const isDoubleTap = (firstAt: string, now: Moment) =>
  Math.abs(now.wall - Date.parse(firstAt)) < DOUBLE_TAP_MS;
