import { describe, expect, it } from 'vitest';

import { parseGlossGroups } from '../sources/english/chineseGlosses';
import { convertToIpa } from '../sources/english/ipa';
import { formatDefinition, hasOffensiveUse, selectExample } from '../sources/english/senseText';
import { loadWordNet } from '../sources/english/wordNet';

describe('convertToIpa', () => {
  it.each([
    ['HH AA1 R B ER0', 'ˈhɑːrbər'],
    ['ER0 AW1 N D', 'əˈraʊnd'],
    ['IH0 K S P L EY1 N', 'ɪkˈspleɪn'],
    ['AH2 N D ER0 S T AE1 N D', 'ˌʌndərˈstænd'],
    ['K AH0 M P Y UW1 T ER0', 'kəmˈpjuːtər'],
    ['SH IH1 P', 'ʃɪp'],
    ['K AH0 N T R IH1 B Y UW0 T', 'kənˈtrɪbjuːt'],
    ['AE1 K CH UW0 AH0 L', 'ˈæktʃuəl'],
    ['R EY1 L ER0 R IY0', 'ˈreɪləri'],
    ['M EH2 R IH0 AH0 N EH1 T', 'ˌmeriəˈnet'],
  ])('writes %s as %s', (arpabet, expected) => {
    expect(convertToIpa(arpabet, 'en-US')).toBe(expected);
  });

  it('writes the British vowel of "jury" as a diphthong', () => {
    expect(convertToIpa('JH UH1 R IY0', 'en-GB')).toBe('ˈdʒʊəri');
  });

  it('counts a British centring diphthong as one syllable', () => {
    expect(convertToIpa('N IH1 AH0', 'en-GB')).toBe('nɪə');
  });
});

describe('parseGlossGroups', () => {
  it('merges transitive and intransitive verbs', () => {
    expect(parseGlossGroups('vt. 记录, 记载\nvi. 记录, 录音')).toEqual([
      { partOfSpeech: 'verb', glosses: ['记录', '记载', '录音'] },
    ]);
  });

  it('drops the senses of technical fields', () => {
    expect(parseGlossGroups('n. 老鼠\n[计] 鼠标')).toEqual([
      { partOfSpeech: 'noun', glosses: ['老鼠'] },
    ]);
  });
});

describe('WordNet senses', async () => {
  const wordNet = await loadWordNet();

  it.each([
    ['kraut', true],
    ['cabbage', false],
  ])('tells whether %j has an offensive use', (headword, expected) => {
    expect(hasOffensiveUse(headword, wordNet.listSenses(headword))).toBe(expected);
  });

  it('uses no example that shows only a synonym', () => {
    const [sense] = wordNet.listSenses('ship');

    expect(
      selectExample({ ...sense, examples: ['the vessel left at dawn'] }, ['ship']),
    ).toBeUndefined();
  });

  it('cuts a definition after its first full clause', () => {
    expect(formatDefinition('having few parts or features; not complex')).toBe(
      'having few parts or features',
    );
  });
});
