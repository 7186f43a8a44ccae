/** Regular expression source of a number with optional thousands separators and decimals. */
export const NUMBER_SOURCE = String.raw`(?:\d{1,3}(?:,\d{3})+(?!\d)|\d+)(?:\.\d+)?`;

/** Regular expression source of a clock time such as 7:05. */
export const TIME_SOURCE = String.raw`(?:[01]?\d|2[0-4]):[0-5]\d(?!\d)`;

const MAX_CARDINAL_DIGIT_COUNT = 15;
const MAX_UNGROUPED_DIGIT_COUNT = 9;

/** True for codes and phone numbers, which are read digit by digit. */
export function isDigitSequence(numeral: string): boolean {
  const [integerPart] = numeral.split('.');
  const digits = integerPart.replaceAll(',', '');
  const maxDigitCount =
    digits === integerPart ? MAX_UNGROUPED_DIGIT_COUNT : MAX_CARDINAL_DIGIT_COUNT;
  return /^0\d/.test(digits) || digits.length > maxDigitCount;
}

export function listDigits(numeral: string): string[] {
  return numeral.match(/\d/g) ?? [];
}
