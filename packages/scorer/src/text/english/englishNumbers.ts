import { uniq } from 'es-toolkit';
import * as british from 'n2words/en-GB';
import * as american from 'n2words/en-US';
import { isDigitSequence, listDigits, NUMBER_SOURCE, TIME_SOURCE } from '../numerals';
import type { EnglishAccent } from './arpabet';

/** Regular expression source of every expression that spellNumeral reads. */
export const NUMERAL_SOURCE = [
  TIME_SOURCE,
  String.raw`[$£€¥]${NUMBER_SOURCE}(?: (?:thousand|million|billion|trillion)\b)?`,
  String.raw`[1-9][/⁄][2-9](?![\d/])`,
  String.raw`\d{1,9}(?:st|nd|rd|th|'?s)\b`,
  String.raw`${NUMBER_SOURCE}(?: ?%|°[CF]?|€)?`,
].join('|');

/** The singular and plural of each currency's unit, then of its hundredth. */
const CURRENCY_NAMES: Record<string, string[]> = {
  $: ['dollar', 'dollars', 'cent', 'cents'],
  '£': ['pound', 'pounds', 'penny', 'pence'],
  '€': ['euro', 'euros', 'cent', 'cents'],
  '¥': ['yen', 'yen', 'sen', 'sen'],
};

const UNIT_NAMES: Record<string, string[]> = {
  '%': ['percent'],
  '°': ['degrees'],
  '°c': ['degrees celsius', 'degrees'],
  '°f': ['degrees fahrenheit', 'degrees'],
};

function spellDigits(numeral: string): string[] {
  const names = listDigits(numeral).map((digit) => american.toCardinal(digit));
  return [names.join(' '), names.join(' ').replaceAll('zero', 'oh')];
}

/** British English says "one hundred and five". Both accents accept either form. */
function spellCardinal(numeral: string, accent: EnglishAccent): string[] {
  if (isDigitSequence(numeral)) return spellDigits(numeral);
  const converters = accent === 'en-GB' ? [british, american] : [american, british];
  const [whole, decimals] = numeral.replaceAll(',', '').split('.');
  const decimalsForm = decimals ? ` point ${spellDigits(decimals)[0]}` : '';
  const forms = converters.map(({ toCardinal }) => toCardinal(whole) + decimalsForm);
  const informalForms = forms.map((form) =>
    form.replace(/^one (?=hundred|thousand|million)/, 'a ').replace(/^zero point/, 'point'),
  );
  return [...forms, ...informalForms];
}

/** Reads the minutes of a time or the last two digits of a year. */
function spellDigitPair(digits: string, zeroName: string): string {
  if (digits === '00') return zeroName;
  return `${digits.startsWith('0') ? 'oh ' : ''}${american.toCardinal(Number(digits))}`;
}

/** A bare number may be a quantity, a year, a room number or a code. */
function spellBareNumber(numeral: string, accent: EnglishAccent): string[] {
  const cardinals = spellCardinal(numeral, accent);
  if (!/^[1-9]\d{2,}$/.test(numeral)) return cardinals;
  if (numeral.length > 4) return [...cardinals, ...spellDigits(numeral)];
  const paired = `${american.toCardinal(numeral.slice(0, -2))} ${spellDigitPair(numeral.slice(-2), 'hundred')}`;
  const isLikelyYear = /^(1[1-9]\d|20[1-9])\d$/.test(numeral);
  const forms = isLikelyYear ? [paired, ...cardinals] : [...cardinals, paired];
  return numeral.endsWith('000') ? cardinals : [...forms, ...spellDigits(numeral)];
}

function spellTime(time: string): string[] {
  const [hours, minutes] = time.split(':');
  const hourNames = [Number(hours), Number(hours) % 12 || 12].map((hour) =>
    american.toCardinal(hour),
  );
  const forms = hourNames.map((hourName) => `${hourName} ${spellDigitPair(minutes, "o'clock")}`);
  return minutes === '00' ? [...forms, ...hourNames] : forms;
}

function spellMoney(symbol: string, amount: string, accent: EnglishAccent): string[] {
  const [unit, units, subunit, subunits] = CURRENCY_NAMES[symbol];
  const [numeral, scale] = amount.split(' ');
  const [whole, fraction = '00'] = numeral.split('.');
  if (scale || fraction.length !== 2) {
    return spellCardinal(numeral, accent).map((form) => `${form} ${scale ?? ''} ${units}`);
  }
  const unitName = whole === '1' ? unit : units;
  const wholeForms = spellCardinal(whole, accent);
  if (fraction === '00') return wholeForms.map((form) => `${form} ${unitName}`);
  const fractionForm = american.toCardinal(Number(fraction));
  const subunitName = fraction === '01' ? subunit : subunits;
  if (whole === '0') return [`${fractionForm} ${subunitName}`];
  return wholeForms.flatMap((form) => [
    `${form} ${unitName} ${fractionForm}`,
    `${form} ${fractionForm}`,
    `${form} ${unitName} and ${fractionForm} ${subunitName}`,
    `${form} ${unitName} ${fractionForm} ${subunitName}`,
  ]);
}

function spellFraction(numerator: string, denominator: string): string[] {
  const name = { 2: 'half', 4: 'quarter' }[denominator] ?? american.toOrdinal(denominator);
  if (numerator !== '1') return [`${american.toCardinal(numerator)} ${name}s`];
  return [`one ${name}`, `a ${name}`, name];
}

/** Returns each way to say an expression that matches NUMERAL_SOURCE, preferred first. */
export function spellNumeral(expression: string, accent: EnglishAccent): string[] {
  return uniq(listForms(expression.toLowerCase(), accent));
}

function listForms(expression: string, accent: EnglishAccent): string[] {
  if (expression.includes(':')) return spellTime(expression);
  if (/[/⁄]/.test(expression)) return spellFraction(expression[0], expression[2]);
  const symbol = Object.keys(CURRENCY_NAMES).find((key) => expression.includes(key));
  if (symbol) return spellMoney(symbol, expression.replace(symbol, ''), accent);

  const numeral = expression.replace(/\D+$/, '');
  const suffix = expression.slice(numeral.length).trim();
  if (suffix in UNIT_NAMES) {
    return spellCardinal(numeral, accent).flatMap((form) =>
      UNIT_NAMES[suffix].map((unitName) => `${form} ${unitName}`),
    );
  }
  const forms = spellBareNumber(numeral, accent);
  if (suffix.endsWith('s')) return forms.map((form) => `${form.replace(/y$/, 'ie')}s`);
  return suffix !== '' && Number(numeral) > 0 ? [american.toOrdinal(Number(numeral))] : forms;
}
