import { uniq } from 'es-toolkit';

type Rule = [ending: string, baseEnding: string];

/** 食べさせられませんでした takes four steps. */
const MAX_STEP_COUNT = 5;
const MIN_BASE_FORM_LENGTH = 2;

/** Each verb class's ending, negative and polite stems, te form, and forms that nothing extends. */
const VERB_CLASSES = [
  'う わ い って える えば おう え',
  'く か き いて ける けば こう け',
  'ぐ が ぎ いで げる げば ごう げ',
  'す さ し して せる せば そう せ',
  'つ た ち って てる てば とう て',
  'ぬ な に んで ねる ねば のう ね',
  'ぶ ば び んで べる べば ぼう べ',
  'む ま み んで める めば もう め',
  'る ら り って れる れば ろう れ',
  'る - - て られる させる れば よう ろ',
  'する し し して できる される させる すれば しよう しろ',
  'くる こ き きて こられる こさせる くれば こよう こい',
];
const NEGATIVE_STEM_SUFFIXES = ['ない', 'れる', 'せる', 'ず'];
const POLITE_STEM_SUFFIXES = ['ます', 'たい', 'ながら', 'なさい', 'そう', 'すぎる'];

/** The endings that reduce to each key. */
const OTHER_ENDINGS: Record<string, string> = {
  ます: 'ました ません ませんでした ましょう まして',
  て: 'た たら たり ても ている てる てください てしまう ておく ちゃう',
  で: 'だ だら だり でも でいる でる でください でしまう でおく じゃう',
  い: 'かった かったら くて くない くありません ければ く いです',
  ない: 'ないで',
  かった: 'かったです',
  行く: '行って',
  いく: 'いって',
  '': 'する です でした だった じゃない',
};

function listVerbRules(verbClass: string): Rule[] {
  const [baseEnding, negativeStem, politeStem, ...endings] = verbClass
    .replaceAll('-', '')
    .split(' ');
  return [
    ...NEGATIVE_STEM_SUFFIXES.map((suffix) => negativeStem + suffix),
    ...POLITE_STEM_SUFFIXES.map((suffix) => politeStem + suffix),
    ...endings,
  ].map((ending) => [ending, baseEnding]);
}

const RULES: Rule[] = [
  ...VERB_CLASSES.flatMap(listVerbRules),
  ...Object.entries(OTHER_ENDINGS).flatMap(([baseEnding, endings]) =>
    endings.split(' ').map((ending): Rule => [ending, baseEnding]),
  ),
];

function removeOneInflection(text: string): string[] {
  return RULES.filter(([ending]) => text.endsWith(ending))
    .map(([ending, baseEnding]) => text.slice(0, -ending.length) + baseEnding)
    .filter((form) => form.length >= MIN_BASE_FORM_LENGTH);
}

/**
 * Returns every text of which text could be an inflection: 食べました gives 食べる. The list also
 * has texts that are no words, which a dictionary lookup discards.
 */
export function listPossibleBaseForms(text: string): string[] {
  const baseForms: string[] = [];
  let forms = [text];
  for (let stepIndex = 0; stepIndex < MAX_STEP_COUNT; stepIndex++) {
    forms = uniq(forms.flatMap(removeOneInflection));
    baseForms.push(...forms);
  }
  return uniq(baseForms);
}
