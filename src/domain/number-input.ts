import type { Range } from './arithmetic';
import { formatNumber } from './format';

/** `message` is user-facing and names the cause. */
export type ParseResult<T> = { ok: true; value: T } | { ok: false; message: string };

export type Unit = 'm' | 'mm' | 'kg';

const UNITS: Record<Unit, { name: string; spellings: RegExp; example: string }> = {
  m: { name: 'metres', spellings: /^(m|mtrs?|met(re|er)s?)?$/, example: '2.8' },
  mm: { name: 'millimetres', spellings: /^(mm|millimet(re|er)s?)?$/, example: '600' },
  kg: { name: 'kilograms', spellings: /^(kgs?|kilos?|kilograms?)?$/, example: '250' },
};

const MAX_INPUT_LENGTH = 24;
/** Only these are normalised: NFKC of the whole text would read "300²" as 3002. */
const FULL_WIDTH_FORMS = /[\uFF01-\uFF5E]+/g;
const NUMBER_THEN_UNIT = /^(-?[\d.,'’ ]+?) ?([a-z]*)$/;
const EXPONENT_NOTATION = /\de[+-]?\d/;
/** "1,200", "1 200", "1.200" or "1'200", with an optional fraction. */
const GROUPED_DIGITS = /^([1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)([.,]\d{0,2})?$/;
const PLAIN_DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

function removeThousandsSeparators(digits: string): string {
  const [, integerPart, , fraction = ''] = GROUPED_DIGITS.exec(digits) ?? [];
  return integerPart === undefined ? digits : integerPart.replace(/\D/g, '') + fraction;
}

/** Accepts either decimal separator, surrounding whitespace and a trailing `unit`. */
export function parseQuantity(text: string, unit: Unit): ParseResult<number> {
  const { name, spellings, example } = UNITS[unit];
  const cleaned = text
    .replace(FULL_WIDTH_FORMS, (forms) => forms.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
  if (cleaned === '') return { ok: false, message: `Enter a figure in ${name}, like ${example}.` };
  if (cleaned.length > MAX_INPUT_LENGTH) return { ok: false, message: 'That figure is too long.' };
  if (EXPONENT_NOTATION.test(cleaned)) {
    return { ok: false, message: `Write it out in plain digits, like ${example}.` };
  }

  const [, digits = '', typedUnit = ''] = NUMBER_THEN_UNIT.exec(cleaned) ?? [];
  // No length reaches 1,000 m, so in metres "2,800" has a decimal comma.
  const decimal = unit === 'm' ? digits : removeThousandsSeparators(digits);
  if (!PLAIN_DECIMAL.test(decimal)) {
    return { ok: false, message: `That is not a number. Enter ${name}, like ${example}.` };
  }
  if (!spellings.test(typedUnit)) {
    return { ok: false, message: `Enter it in ${name}, not “${typedUnit}”.` };
  }
  return { ok: true, value: Number(decimal.replace(',', '.')) };
}

export function formatRange(range: Range, unit: Unit): string {
  return `${formatNumber(range.min)} to ${formatNumber(range.max)} ${unit}`;
}

export function parseQuantityInRange(text: string, unit: Unit, range: Range): ParseResult<number> {
  const parsed = parseQuantity(text, unit);
  if (!parsed.ok || (parsed.value >= range.min && parsed.value <= range.max)) return parsed;
  const cause = parsed.value < range.min ? 'Too low' : 'Too high';
  return { ok: false, message: `${cause}. Enter ${formatRange(range, unit)}.` };
}
