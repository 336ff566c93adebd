import type { NumberRange } from '@/constants/limits';

export function roundToSignificant(value: number, digitCount: number): number {
  return Number(value.toPrecision(digitCount));
}

/** Reads a number with a decimal point or a decimal comma. An error is fit to show. */
export function parseDecimal(text: string, range: NumberRange): { value: number } | { error: string } {
  const typed = text.normalize('NFKC').trim();
  if (/^[1-9]\d{0,2},\d{3}$/.test(typed)) {
    return {
      error: `Type ${typed.replace(',', '')} or ${Number(typed.replace(',', '.'))}, whichever you mean.`,
    };
  }
  const value = /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(typed) ? Number(typed.replace(',', '.')) : NaN;
  return value >= range.min && value <= range.max
    ? { value }
    : { error: `Enter a number from ${range.min} to ${range.max}.` };
}
