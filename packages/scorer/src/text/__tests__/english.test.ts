import { describe, expect, it } from 'vitest';

import { prepareArpabetText } from '../english/arpabetText';
import { spellNumeral } from '../english/englishNumbers';
import { getHighlights, listVariants, listWords, listWordTexts } from './textQueries';

describe('words', () => {
  it('keeps a contraction with a curly apostrophe as one word', async () => {
    expect(await listWordTexts('“I don’t know”', 'en-US')).toEqual(['I', 'don’t', 'know']);
  });

  it('splits a hyphenated word that the dictionary lacks', async () => {
    expect(await listWordTexts('a cat-shaped e-mail', 'en-US')).toEqual([
      'a',
      'cat',
      'shaped',
      'e-mail',
    ]);
  });

  it('ends a phrase at a comma but not after a title', async () => {
    const words = await listWords('Hello, Dr. Lee is here', 'en-US');

    expect(words.map((word) => word.endsPhrase)).toEqual([true, false, false, false, true]);
  });

  it('pronounces an unknown name by spelling rules', async () => {
    expect(await listVariants('Zorblax', 'en-US')).toEqual(['Z AO R B L AE K S']);
  });

  it('reads a stretched word as the plain one', async () => {
    expect(await listVariants('Noooooo', 'en-US')).toContain('N OW');
  });

  it('skips a run of letters that is too long to be a word', async () => {
    expect(await listWordTexts(`see ${'ab'.repeat(500)}`, 'en-US')).toEqual(['see']);
  });

  it('reads am as letters after a time', async () => {
    expect(await listVariants('7 am', 'en-US', 1)).toEqual(['EY EH M']);
  });

  it('reads full-width letters like plain ones', async () => {
    expect(await listVariants('ｔｈｉｎｋ', 'en-US')).toEqual(['TH IH NG K']);
  });
});

describe('variants', () => {
  it('accepts each dictionary pronunciation', async () => {
    expect(await listVariants('read', 'en-US')).toEqual(['R EH D', 'R IY D']);
  });

  it('accepts a weak form within a sentence', async () => {
    expect(await listVariants('tell him now', 'en-US', 1)).toContain('IH M');
  });

  it('accepts no added weak form of a word said alone', async () => {
    expect(await listVariants('could', 'en-US')).toEqual(['K UH D']);
  });

  it('accepts the American merger of caught and cot', async () => {
    expect(await listVariants('talk', 'en-US')).toEqual(['T AO K', 'T AA K']);
  });
});

describe('British pronunciations', () => {
  it.each([
    ['harbour', 'HH AA B AX'],
    ['bath', 'B AA TH'],
    ['hot', 'HH OH T'],
    ['new', 'N Y UW'],
    ['near', 'N IH AX'],
    ['happy', 'HH AE P IY'],
    ['tomato', 'T AX M AA T OW'],
  ])('prefers %s as %s', async (word, expected) => {
    expect((await listVariants(word, 'en-GB'))[0]).toBe(expected);
  });

  it('accepts a linking r only before a vowel', async () => {
    expect(await listVariants('far away', 'en-GB')).toEqual(['F AA', 'F AA R']);
    expect(await listVariants('far from', 'en-GB')).toEqual(['F AA']);
  });
});

describe('letter ranges', () => {
  it.each([
    ['think', 'th i n k'],
    ['knight', 'kn igh t'],
    ['Phone', 'Ph o n'],
    ['station', 's t a ti o n'],
    ['box', 'b o x x'],
    ['cute', 'c u u t'],
    ['laughed', 'l au gh ed'],
    ['cafe\u0301', 'c a f e\u0301'],
  ])('highlights %s as %s', async (word, expected) => {
    expect(await getHighlights(word, 'en-US')).toBe(expected);
  });
});

describe('numerals', () => {
  it.each([
    ['42', 'forty-two'],
    ['1,205', 'one thousand two hundred five'],
    ['1999', 'nineteen ninety-nine'],
    ['2005', 'two thousand five'],
    ['1980s', 'nineteen eighties'],
    ['3.14', 'three point one four'],
    ['23rd', 'twenty-third'],
    ['7:05', 'seven oh five'],
    ['9:00', "nine o'clock"],
    ['$1', 'one dollar'],
    ['£5.50', 'five pounds fifty'],
    ['$0.99', 'ninety-nine cents'],
    ['$2 million', 'two million dollars'],
    ['50%', 'fifty percent'],
    ['3/4', 'three quarters'],
    ['007', 'zero zero seven'],
  ])('prefers %s as %s', (numeral, expected) => {
    expect(spellNumeral(numeral, 'en-US')[0]).toBe(expected);
  });

  it('prefers "and" in a British number', () => {
    expect(spellNumeral('105', 'en-GB')[0]).toBe('one hundred and five');
  });
});

describe('given ARPAbet', () => {
  it('replaces the dictionary', () => {
    const { words } = prepareArpabetText('THE END', 'en-US', [
      ['D', 'AH0'],
      ['EH1', 'N'],
    ]);

    expect(words[0].pronunciations).toEqual([
      [
        expect.objectContaining({ phoneme: 'D' }),
        { phoneme: 'AH', stress: 0, startOffset: 2, endOffset: 3 },
      ],
    ]);
  });

  it('rejects a word count that differs from the text', () => {
    expect(() => prepareArpabetText('THE END', 'en-US', [['DH']])).toThrow('text has 2 words');
  });

  it('rejects an unknown symbol', () => {
    expect(() => prepareArpabetText('THE', 'en-US', [['XX']])).toThrow('must be ARPAbet');
  });
});
