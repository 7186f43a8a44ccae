import { foldReading } from './searchKeys';

/** Their tone depends on the next syllable. */
const SANDHI_CHARACTERS = ['一', '不'];

function hasToneMark(pinyin: string): boolean {
  return /[\u0300\u0301\u0304\u030c]/.test(pinyin.normalize('NFD'));
}

/** Returns whether two readings of one Mandarin character are different words: 只 zhī and zhǐ. */
export function isHeteronym(text: string, pinyin: string, otherPinyin: string): boolean {
  if (text.length > 1 || pinyin === '' || SANDHI_CHARACTERS.includes(text)) return false;
  return hasToneMark(pinyin) && hasToneMark(otherPinyin)
    ? pinyin.toLowerCase() !== otherPinyin.toLowerCase()
    : foldReading('zh', pinyin) !== foldReading('zh', otherPinyin);
}

/** Returns the id of the word that is written as wordId is, but read otherwise: "zh:只/zhī". */
export function createHeteronymId(wordId: string, reading: string): string {
  return `${wordId}/${reading.toLowerCase()}`;
}
