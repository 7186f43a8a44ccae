import { uniq } from 'es-toolkit';
import { toCardinal } from 'n2words/zh-Hans-CN';
import { isDigitSequence, listDigits, NUMBER_SOURCE, TIME_SOURCE } from '../numerals';

export const NUMERAL_PATTERN = new RegExp(
  `${TIME_SOURCE}|[¥$£€]${NUMBER_SOURCE}|${NUMBER_SOURCE}(?:%|°C?)?`,
  'g',
);

/** The ways to say an amount with each symbol; `#` stands for the number. */
const SYMBOL_TEMPLATES: Record<string, string[]> = {
  '': ['#'],
  '%': ['百分之#'],
  '°': ['#度'],
  '°C': ['#度', '#摄氏度'],
  '¥': ['#元', '#块'],
  $: ['#美元'],
  '£': ['#英镑'],
  '€': ['#欧元'],
};

/** Before these, 2 is a quantity, 两, and not the digit 二. */
const MEASURE_WORD_PATTERN = /^ ?[个位只本张杯瓶碗件条次天年周岁点块元斤份种双辆家口小分公千万亿]/;

function spellCardinal(numeral: string | number): string {
  return toCardinal(String(numeral).replaceAll(',', ''), { formal: false }).replace(/^一十/, '十');
}

function spellTime(time: string): string[] {
  const [hours, minutes] = time.split(':').map(Number);
  const hourText = `${hours === 2 ? '两' : spellCardinal(hours)}点`;
  if (minutes === 0) return [hourText];
  const fullText = `${hourText}${minutes < 10 ? '零' : ''}${spellCardinal(minutes)}`;
  return [fullText, `${fullText}分`, ...(minutes === 30 ? [`${hourText}半`] : [])];
}

function spellNumber(numeral: string, textBefore: string, textAfter: string): string[] {
  const digits = listDigits(numeral).map(spellCardinal).join('');
  const digitForms = [digits, digits.replaceAll('一', '幺')];
  if (isDigitSequence(numeral)) return digitForms;
  if (numeral === '2') {
    if (textBefore.trimEnd().endsWith('第')) return ['二'];
    return MEASURE_WORD_PATTERN.test(textAfter) ? ['两', '二'] : ['二', '两'];
  }
  const cardinal = spellCardinal(numeral);
  const cardinalForms = [
    cardinal.replace(/(?<![十零])二(?=[千万亿])/g, '两'),
    cardinal.replace(/(?<![十零])二(?=[百千万亿])/g, '两'),
    cardinal,
  ];
  if (/^\d{4}$/.test(numeral) && /^ ?年/.test(textAfter)) return [digits, ...cardinalForms];
  return /^\d{3,}$/.test(numeral) ? [...cardinalForms, ...digitForms] : cardinalForms;
}

/** Returns each way to say a match of NUMERAL_PATTERN in characters, preferred first. */
export function spellNumeral({ 0: expression, index, input }: RegExpExecArray): string[] {
  if (expression.includes(':')) return spellTime(expression);
  const symbol = expression.replace(/[\d.,]/g, '');
  const forms = spellNumber(
    expression.replace(symbol, ''),
    input.slice(0, index),
    input.slice(index + expression.length),
  );
  return uniq(forms).flatMap((form) =>
    SYMBOL_TEMPLATES[symbol].map((template) => template.replace('#', form)),
  );
}
