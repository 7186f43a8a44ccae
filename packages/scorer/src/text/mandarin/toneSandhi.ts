import { uniq } from 'es-toolkit';
import { NEUTRAL_TONE, type Syllable } from './pinyin';

const DIGIT_PATTERN = /[零〇一二三四五六七八九十]/;
/** Directions, positions, 个 and 不, which are often unstressed after another syllable. */
const OFTEN_NEUTRAL_PATTERN = /[个上下里来去过边面不]/;

/** The syllables of the same phrase that surround a word. */
export interface SandhiContext {
  before: Syllable[];
  after: Syllable[];
}

function setTones(syllable: Syllable, tone: number, ...otherTones: number[]): Syllable {
  return { ...syllable, tone, otherTones: [...otherTones, ...syllable.otherTones] };
}

function changeToneOfYi(phrase: Syllable[], index: number, endsWord: boolean): Syllable {
  const [syllable, next] = phrase.slice(index);
  const previousCharacter = phrase[index - 1]?.character ?? '';
  const changedTone = next.tone >= 4 ? 2 : 4;
  // 一 keeps its first tone in ordinals, dates and strings of digits.
  const isNumber =
    /[第初期周]/.test(previousCharacter) ||
    /[月号楼]/.test(next.character) ||
    DIGIT_PATTERN.test(previousCharacter + next.character);
  if (isNumber || endsWord) return setTones(syllable, 1, changedTone);
  // These may be ordinals too: 一年级, 一点钟, 一层.
  const mayBeOrdinal = /[年点层班级日路等期线]/.test(next.character) && !next.hasErhua;
  return mayBeOrdinal ? setTones(syllable, changedTone, 1) : setTones(syllable, changedTone);
}

/** Applies the tone changes that pinyin writes, those of 一 and 不, and optional neutral tones. */
export function applyWrittenSandhi(word: Syllable[], { before, after }: SandhiContext): Syllable[] {
  const phrase = [...before, ...word, ...after];
  return word.map((syllable, wordIndex) => {
    const index = before.length + wordIndex;
    const { character } = syllable;
    const previousCharacter = phrase[index - 1]?.character;
    const next = phrase.at(index + 1);

    let result = syllable;
    if (next && character === '一' && syllable.tone === 1) {
      result = changeToneOfYi(phrase, index, wordIndex > 0 && wordIndex === word.length - 1);
    } else if (character === '不' && syllable.tone === 4 && next?.tone === 4) {
      result = setTones(syllable, 2);
    }
    const isBetweenRepeats = character === '一' && previousCharacter === next?.character;
    const mayBeNeutral =
      isBetweenRepeats || character === previousCharacter || OFTEN_NEUTRAL_PATTERN.test(character);
    return previousCharacter && mayBeNeutral ? setTones(result, result.tone, NEUTRAL_TONE) : result;
  });
}

/**
 * Returns the accepted tones of each syllable of word, preferred first. A third tone becomes a
 * second before another third. The change is optional where it depends on the speaker's phrasing:
 * between the words of a longer phrase, and early in a run of third tones.
 */
export function listSpokenTones(word: Syllable[], { before, after }: SandhiContext): number[][] {
  const syllables = [...word, ...after];
  return word.map(({ tone, otherTones }, index) => {
    const next = syllables.at(index + 1);
    if (tone !== 3 || next?.tone !== 3) {
      const tones = [tone, ...otherTones];
      const mayChange = next && tones.includes(3) && [next.tone, ...next.otherTones].includes(3);
      return uniq(mayChange ? [...tones, 2] : tones);
    }
    const isInsideWord = index < word.length - 1;
    const isRequired = isInsideWord
      ? word.at(index + 2)?.tone !== 3
      : before.length + syllables.length === 2;
    return uniq(isRequired ? [2, ...otherTones] : [2, 3, ...otherTones]);
  });
}
