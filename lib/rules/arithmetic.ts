export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

export const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

/** The quotient of two whole numbers, rounded half up without floating-point error. */
export const divideRounded = (top: number, bottom: number) =>
  Math.floor((2 * top + bottom) / (2 * bottom));

export const clamp = (value: number, min: number, max: number) =>
  Math.min(max, Math.max(min, value));

/** The mean of fractions `[top, bottom]`, as one exact fraction. */
export function meanOfFractions(fractions: readonly (readonly [number, number])[]) {
  const common = [...new Set(fractions.map(([, bottom]) => bottom))].reduce((a, b) => a * b, 1);
  const top = sum(fractions.map(([part, bottom]) => part * (common / bottom)));
  return { top, bottom: common * fractions.length };
}

export const toIso = (ms: number) => new Date(ms).toISOString();
