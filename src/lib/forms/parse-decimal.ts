import type { Language } from '@/lib/i18n/language';

const UNIT_OR_SPACE = /[\s'’€%]|(?:eur|euro|km|kwh|kw|l)\s*$|[.,]-(?=\s*€?\s*$)/gi;
const COMMA_DECIMAL = /^(-?)([1-9]\d{0,2}(?:\.\d{3})+|\d*)(?:,(\d*))?$/;
const POINT_DECIMAL = /^(-?)([1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.(\d*))?$/;
const SINGLE_SEPARATOR_BEFORE_THREE_DIGITS = /^-?\d+[.,]\d{3}$/;

function parseWithPattern(text: string, pattern: RegExp, fractionDigits: number): number | null {
  const [, sign, integerPart = '', fractionPart = ''] = pattern.exec(text) ?? [];
  if ((!integerPart && !fractionPart) || fractionPart.length > fractionDigits) return null;
  return Number(`${sign}0${integerPart.replace(/[.,]/g, '')}.${fractionPart}`);
}

/**
 * Reads a number in German or English notation, or returns null. "1.249" is 1249 unless the
 * field takes three decimals, as a fuel price does.
 */
export function parseDecimal(
  input: string,
  fractionDigits: number,
  language: Language,
): number | null {
  const text = input.replace(UNIT_OR_SPACE, '');
  if (SINGLE_SEPARATOR_BEFORE_THREE_DIGITS.test(text)) {
    if (fractionDigits >= 3) return Number(text.replace(',', '.'));
    // In German, "12,345" has one decimal too many; it is never twelve thousand.
    if (fractionDigits > 0 && language === 'de' && text.includes(',')) return null;
  }
  return (
    parseWithPattern(text, COMMA_DECIMAL, fractionDigits) ??
    parseWithPattern(text, POINT_DECIMAL, fractionDigits)
  );
}
