import {
  GRAMS_PER_OUNCE,
  MAX_WEIGHT_G,
  MIN_WEIGHT_G,
  OUNCES_PER_POUND,
  toPoundsAndOunces,
  type WeightUnit,
} from './weight';

/** The weight fields as typed. A unit reads only its own fields. */
export interface WeightText {
  grams: string;
  pounds: string;
  ounces: string;
}

/** `weightG` is null when the fields are blank. */
export type ParsedWeight = { weightG: number | null } | { message: string };

const GRAMS_MESSAGE =
  'Enter her weight in grams, from 20 g to 10,000 g. For 2.1 kg, enter 2100.';
const POUNDS_MESSAGE =
  'Enter her weight in pounds and ounces, from 1 oz to 22 lb.';

const GROUPED_THOUSANDS = /^\d{1,2}[,.]\d{3}$/;
const GRAMS = /^\d+([,.]\d)?$/;
/** Three digits after a comma could be thousands, so they are refused. */
const DECIMAL = /^(\d+\.?\d*|\.\d+|\d*,\d{1,2})$/;

export function toWeightText(weightG: number | null): WeightText {
  if (weightG === null) {
    return { grams: '', pounds: '', ounces: '' };
  }
  const { pounds, ounces } = toPoundsAndOunces(weightG);
  return {
    grams: String(weightG),
    pounds: String(pounds),
    ounces: String(ounces),
  };
}

function stripUnit(text: string, unitSuffix: RegExp): string {
  return text.normalize('NFKC').toLowerCase().replace(unitSuffix, '').trim();
}

/** Returns NaN for text that does not match `pattern`. */
function parseDecimal(text: string, pattern: RegExp): number {
  return pattern.test(text) ? Number(text.replace(',', '.')) : NaN;
}

function checkRange(exactG: number, message: string): ParsedWeight {
  const weightG = Math.round(exactG);
  return weightG >= MIN_WEIGHT_G && weightG <= MAX_WEIGHT_G
    ? { weightG }
    : { message };
}

function parseGrams(text: string): ParsedWeight {
  const grams = stripUnit(text, /(g|grams?)\s*$/).replace(/\s/g, '');
  if (grams === '') {
    return { weightG: null };
  }
  return checkRange(
    GROUPED_THOUSANDS.test(grams)
      ? Number(grams.replace(/[,.]/, ''))
      : parseDecimal(grams, GRAMS),
    GRAMS_MESSAGE,
  );
}

function parsePoundsAndOunces(text: WeightText): ParsedWeight {
  const poundsText = stripUnit(text.pounds, /(lbs?|pounds?)\s*$/);
  const ouncesText = stripUnit(text.ounces, /(oz|ounces?)\s*$/);
  if (poundsText === '' && ouncesText === '') {
    return { weightG: null };
  }
  const pounds = parseDecimal(poundsText || '0', DECIMAL);
  const ounces = parseDecimal(ouncesText || '0', DECIMAL);
  if (pounds > 0 && ounces >= OUNCES_PER_POUND) {
    return {
      message: `Ounces must be under ${OUNCES_PER_POUND} when you also enter pounds.`,
    };
  }
  if (pounds % 1 > 0 && ounces > 0) {
    return { message: 'Enter whole pounds when you also enter ounces.' };
  }
  return checkRange(
    (pounds * OUNCES_PER_POUND + ounces) * GRAMS_PER_OUNCE,
    POUNDS_MESSAGE,
  );
}

/** Untouched fields return `storedG`, so that rounding to ounces never rewrites a weight. */
export function parseWeight(
  text: WeightText,
  unit: WeightUnit,
  storedG: number | null,
): ParsedWeight {
  if (unit === 'g') {
    return parseGrams(text.grams);
  }
  const storedText = toWeightText(storedG);
  return text.pounds === storedText.pounds && text.ounces === storedText.ounces
    ? { weightG: storedG }
    : parsePoundsAndOunces(text);
}
