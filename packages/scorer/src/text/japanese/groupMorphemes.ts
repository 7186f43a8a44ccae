import type { Morpheme } from './morphemes';

const INFLECTING_PATTERN = /^(動詞|形容詞|助動詞)/;
const INFLECTION_PARTICLES = ['て', 'で', 'ば', 'たり', 'だり', 'ちゃ', 'じゃ', 'ながら'];
/** Auxiliary verbs that learners meet as endings. ください and みる are words of their own. */
const ENDING_VERBS = ['いる', 'てる', 'でる', 'ちゃう', 'じゃう', 'とく', 'なさる'];

export function isInflecting(morpheme: Morpheme): boolean {
  return INFLECTING_PATTERN.test(morpheme.partOfSpeech);
}

export function isHonorificPrefix(morpheme: Morpheme): boolean {
  return morpheme.partOfSpeech.startsWith('接頭詞') && ['お', 'ご', '御'].includes(morpheme.text);
}

function isEnding(morpheme: Morpheme, previous: Morpheme): boolean {
  const { text, baseForm, partOfSpeech } = morpheme;
  if (partOfSpeech.startsWith('助動詞')) {
    // After a complete form these start a word (高い|です); after a stem they inflect it (飲んだ).
    const isCopula = ['です', 'だ', 'らしい'].includes(baseForm);
    return !isCopula || previous.text !== previous.baseForm || previous.text === 'ん';
  }
  if (/^助詞\/(接続助詞|並立助詞)/.test(partOfSpeech)) return INFLECTION_PARTICLES.includes(text);
  if (partOfSpeech === '動詞/非自立') return ENDING_VERBS.includes(baseForm);
  return partOfSpeech === '動詞/接尾';
}

function continuesWord(morpheme: Morpheme, word: Morpheme[]): boolean {
  const previous = word[word.length - 1];
  if (previous.endOffset !== morpheme.startOffset) return false;
  // No word starts with a small kana or ー, and っ needs the consonant after it.
  if (/^[ーぁぃぅぇぉゃゅょァィゥェォャュョ]|^[っッ]$/.test(morpheme.text)) return true;
  if (/[っッ]$/.test(previous.text) || isHonorificPrefix(previous)) return true;
  return word.some(isInflecting) && isEnding(morpheme, previous);
}

/** Joins morphemes into the words that a learner would look up: 飲ん|で|い|ます is one word. */
export function groupMorphemes(morphemes: Morpheme[]): Morpheme[][] {
  const words: Morpheme[][] = [];
  for (const morpheme of morphemes.filter(({ reading }) => reading !== '')) {
    const word = words.at(-1);
    if (word && continuesWord(morpheme, word)) word.push(morpheme);
    else words.push([morpheme]);
  }
  return words;
}
