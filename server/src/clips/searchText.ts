/** The voicing marks of kana lie outside this block. */
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Folds case, accents, character width, apostrophe style and spacing. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .normalize('NFC')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}
