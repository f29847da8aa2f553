import { isValid, lightFormat, parse } from 'date-fns';
import type { OdometerUnit } from '../customers/vehicles/vehicles.schemas.js';
import type { ImportQuestion } from './imports.schemas.js';

/** The result of reading a text in one format. `answer` names the format. */
export type Interpretation = ImportQuestion['options'][number];

const MAX_VALUE_LENGTH = 60;
const CURRENCY_CODES = Intl.supportedValuesOf('currency').join('|');
const CURRENCY_ABBREVIATIONS = 'rs|rp|rm|kr|kč|zł|ft|lei|s?fr|[ktu]shs?|dhs?|tk|tl|лв|руб|грн';
const CURRENCY_NAMES = '(dollar|euro|pound|rupee|peso|franc|dirham)s?|rand|yen|yuan|円|元|원';
const CURRENCY_WORDS = `${CURRENCY_NAMES}|${CURRENCY_CODES}|(${CURRENCY_ABBREVIATIONS})\\.?`;
/** Keeps the cent sign, because 50¢ is not 50. The prefix R is the rand's symbol. */
const UNIT_PATTERN = new RegExp(
  `[a-z]{0,2}(?!¢)\\p{Sc}|^(${CURRENCY_WORDS}|r)|(${CURRENCY_WORDS}|kms?|mi|miles|pcs|each|ea|[/,.]-)$`,
  'giu',
);
const NUMBER_FORMATS = [
  {
    answer: 'point',
    groupSeparator: /[, ']/g,
    pattern: /^[+-]?(?=.*\d)(\d*|[1-9]\d{0,2}(,\d\d)*([, ']\d{3})+)(\.\d+)?(E[+-]\d\d)?$/i,
  },
  {
    answer: 'comma',
    groupSeparator: /[. ']/g,
    pattern: /^[+-]?(?=.*\d)(\d*|[1-9]\d{0,2}([. ']\d{3})+)(,\d+)?(E[+-]\d\d)?$/i,
  },
];

const TIME_PATTERN = /(t|,?\s+(at )?)\d{1,2}:\d\d.*$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
/** Places a two-digit year between 1970 and 2069. */
const REFERENCE_DATE = new Date(2020, 0, 1);

export function interpretNumber(text: string): Interpretation[] {
  if (text.length > MAX_VALUE_LENGTH) {
    return [];
  }
  const numeral = text
    .normalize('NFKC')
    .replace(UNIT_PATTERN, '')
    .trim()
    .replace(/[\s’]/g, ' ')
    .replace('−', '-');
  return NUMBER_FORMATS.filter(({ pattern }) => pattern.test(numeral)).map(
    ({ answer, groupSeparator }) => ({
      answer,
      result: Number(numeral.replace(groupSeparator, '').replace(',', '.')),
    }),
  );
}

function listDatePatterns(dateText: string, numericPattern: string): string[] {
  if (/^\d{4}/.test(dateText)) {
    return /^\d{8}$/.test(dateText) ? ['yyyyMMdd'] : ['yyyy M d', 'yyyy MMMM d'];
  }
  const yearPattern = /\d{4}$/.test(dateText) ? 'yyyy' : 'yy';
  const patterns = /[a-z]/.test(dateText) ? ['d MMMM', 'MMMM d'] : [numericPattern];
  return patterns.map((pattern) => `${pattern} ${yearPattern}`);
}

/** Each result is a `YYYY-MM-DD` date. A weekday and a time of day are ignored. */
export function interpretDate(text: string): Interpretation[] {
  const dateText = text
    .slice(0, MAX_VALUE_LENGTH)
    .toLowerCase()
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(/(?<=\d)(st|nd|rd|th)( of)?|(?<=sep)t\b/g, '')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  return Object.entries({ day_first: 'd M', month_first: 'M d' }).flatMap(
    ([answer, numericPattern]) => {
      const date = listDatePatterns(dateText, numericPattern)
        .map((pattern) => parse(dateText, pattern, REFERENCE_DATE))
        .find(isValid);
      return date ? [{ answer, result: lightFormat(date, 'yyyy-MM-dd') }] : [];
    },
  );
}

/** Finds a unit in text such as "miles", "82,140 km" or "Odometer (mi)". */
export function findOdometerUnit(text: string): OdometerUnit | undefined {
  if (/(?<![a-z])(mi|miles?)\b/i.test(text)) {
    return 'mi';
  }
  return /(?<![a-z])(kms?|kilomet(er|re)s?)\b/i.test(text) ? 'km' : undefined;
}
