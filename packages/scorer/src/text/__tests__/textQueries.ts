import { prepareText } from '../prepareText';

export async function listWords(text, lang, readings?) {
  return (await prepareText(text, lang, readings)).words;
}

export async function listWordTexts(text, lang) {
  return (await listWords(text, lang)).map((word) => word.text);
}

export async function listReadings(text, lang, readings?) {
  return (await listWords(text, lang, readings)).map((word) => word.reading);
}

/** Returns each pronunciation of one word as space-separated sound ids. */
export async function listVariants(text, lang, wordIndex = 0) {
  const word = (await listWords(text, lang)).at(wordIndex);
  return word.pronunciations.map((phonemes) =>
    phonemes.map(({ phoneme, soundId }) => soundId ?? phoneme).join(' '),
  );
}

/** Returns the letters that each phoneme of the first word highlights, space-separated. */
export async function getHighlights(text, lang) {
  const [word] = await listWords(text, lang);
  return word.pronunciations[0]
    .map(({ startOffset, endOffset }) => (word.reading ?? word.text).slice(startOffset, endOffset))
    .join(' ');
}
