export type Streak = { lastActiveDate: string | null; streak: number; bestStreak: number };

const DAY = 86_400_000;

/** The local calendar date, as `YYYY-MM-DD`. */
function localDate(at: number) {
  const date = new Date(at);
  const utcMidnight = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
  return new Date(utcMidnight).toISOString().slice(0, 10);
}

const dayNumber = (date: string) => Date.parse(date) / DAY;

export function visit({ lastActiveDate, streak, bestStreak }: Streak, at: number): Streak {
  const today = localDate(at);
  const gap = lastActiveDate ? dayNumber(today) - dayNumber(lastActiveDate) : Infinity;
  // One day back is travel across time zones. Further back is a wrong clock, which must not
  // freeze the streak.
  if (gap === 0 || gap === -1) return { lastActiveDate, streak, bestStreak };
  const next = gap === 1 ? streak + 1 : 1;
  return { lastActiveDate: today, streak: next, bestStreak: Math.max(bestStreak, next) };
}

/** The same item all through a local day, and the next one tomorrow. */
export const itemOfTheDay = <Item>(items: readonly Item[], at: number) =>
  items[dayNumber(localDate(at)) % items.length];
