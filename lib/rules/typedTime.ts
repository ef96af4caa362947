import { HOUR, MINUTE } from './arithmetic';

type Parsed = { at: number } | { problem: string };

const AGO = /^(\d{1,4}) ?(m|mins?|minutes?|h|hrs?|hours?)(?: ago)?$/;
const CLOCK =
  /^(?:(today|yesterday)|(\d{4})[-/.](\d\d?)[-/.](\d\d?))?(?:,? at |, ?| |t)?(\d\d?)(?:[:.h]?(\d\d)(?::(\d\d))?)? ?(?:([ap])\.?m\.?)?$/;

const UNREADABLE = {
  problem: 'Type a time such as 02:40, yesterday 23:10, 2027-01-05 23:10 or 15 min ago.',
};

/** Reads a local time that a person typed. It refuses the future, and never guesses a day. */
export function parseTypedTime(typed: string, now: number): Parsed {
  const text = typed.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
  if (text === 'now') return { at: now };

  const ago = AGO.exec(text);
  if (ago) return { at: now - Number(ago[1]) * (ago[2]?.startsWith('h') ? HOUR : MINUTE) };

  const match = CLOCK.exec(text);
  if (!match) return UNREADABLE;
  const [, word, year, month, day, hourText, minuteText, secondText, half] = match;
  if (!minuteText && !half) return UNREADABLE;

  const [typedHour, minute, second] = [
    Number(hourText),
    Number(minuteText ?? 0),
    Number(secondText ?? 0),
  ];
  if (typedHour > (half ? 12 : 23) || minute > 59 || second > 59) {
    return { problem: 'That is not a time of day.' };
  }
  const hour = half ? (typedHour % 12) + (half === 'p' ? 12 : 0) : typedHour;

  const date = new Date(now);
  if (word === 'yesterday') date.setDate(date.getDate() - 1);
  if (year) {
    date.setFullYear(Number(year), Number(month) - 1, Number(day));
    if (Number(year) < 1970 || date.getMonth() !== Number(month) - 1) {
      return { problem: 'That is not a date. Type the year, the month, then the day.' };
    }
  }
  date.setHours(hour, minute, second, 0);
  if (date.getHours() !== hour) {
    return { problem: 'The clocks skipped that time for daylight saving.' };
  }
  if (date.getTime() > now) {
    return { problem: 'That time is in the future. For last night, start with “yesterday”.' };
  }
  return { at: date.getTime() };
}
