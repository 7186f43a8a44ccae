/** Larger input means the same as this value: both dailyCount and days are clamped far below it. */
const MAX_TYPED_COUNT = 99_999;

const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([, ]\d{3})+$/;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

type TypedCount =
  | { status: 'valid' | 'rounded'; value: number }
  | { status: 'empty' | 'notNumeric' | 'notPositive' };

/** Parses a count as learners type it, with full-width digits, digit groups or a decimal comma. */
export function parseTypedCount(text: string): TypedCount {
  const normalizedText = text.normalize('NFKC').replace('−', '-').trim();
  if (normalizedText === '') return { status: 'empty' };

  const numberText = GROUPED_INTEGER_PATTERN.test(normalizedText)
    ? normalizedText.replace(/[, ]/g, '')
    : normalizedText.replace(/[,。]/, '.');
  if (!DECIMAL_PATTERN.test(numberText)) return { status: 'notNumeric' };

  const typedValue = Math.min(Number(numberText), MAX_TYPED_COUNT);
  if (typedValue <= 0) return { status: 'notPositive' };

  const value = Math.max(Math.round(typedValue), 1);
  return { status: value === typedValue ? 'valid' : 'rounded', value };
}
