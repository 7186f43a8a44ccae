import { describe, expect, it } from 'vitest';

import { getStudyLanguage, LEARNING_LANGUAGES } from '../../languages';
import { parseExample } from '../example';
import { PHONEMES } from '../inventories';
import { getSoundGuide, getSoundTip, listSoundGuides } from '../soundGuide';

const listSoundIds = (lang) => listSoundGuides(lang).map((guide) => guide.soundId);

describe.each(LEARNING_LANGUAGES)('the %s guide', (lang) => {
  it('covers every phoneme', () => {
    expect(listSoundIds(lang)).toEqual(expect.arrayContaining(PHONEMES[getStudyLanguage(lang)]));
  });

  it('gives every sound examples and a confusion with another of its sounds', () => {
    for (const { examples, confusions } of listSoundGuides(lang)) {
      expect(examples.length).toBeGreaterThanOrEqual(3);
      expect(listSoundIds(lang)).toContain(confusions[0].soundId);
    }
  });
});

it('covers the five Mandarin tones', () => {
  expect(listSoundIds('zh').slice(0, 5)).toEqual(['tone1', 'tone2', 'tone3', 'tone4', 'tone5']);
});

it('names a tone by its number, since its notation looks like a vowel', () => {
  expect(getSoundGuide('zh', 'tone3').name).toEqual({ en: 'tone 3', zh: '第三声' });
});

it('writes a vowel in the notation of each accent', () => {
  expect(getSoundGuide('en-US', 'OW').notation).toBe('/oʊ/');
  expect(getSoundGuide('en-GB', 'OW').notation).toBe('/əʊ/');
});

it('lists /ɒ/ in British English only', () => {
  expect(listSoundIds('en-GB')).toContain('OH');
  expect(listSoundIds('en-US')).not.toContain('OH');
});

it('counts schwa as a vowel', () => {
  expect(getSoundGuide('en-US', 'AX').kind).toBe('vowel');
});

it('gives the tip of a listed confusion', () => {
  expect(getSoundTip('en-US', 'TH', 'S').en).toContain('“think”, not “sink”');
});

it('falls back to the cue for any other confusion', () => {
  expect(getSoundTip('en-US', 'TH', 'K')).toEqual(getSoundGuide('en-US', 'TH').cue);
});

it('rejects an unknown sound', () => {
  expect(() => getSoundGuide('ja', 'TH')).toThrow('soundId must be a sound of ja, got TH');
});

it('parses the highlights and the reading of an example', () => {
  expect(parseExample('[a]b[cd] | x[y]')).toEqual({
    text: 'abcd',
    textHighlights: [
      { startOffset: 0, endOffset: 1 },
      { startOffset: 2, endOffset: 4 },
    ],
    reading: 'xy',
    readingHighlights: [{ startOffset: 1, endOffset: 2 }],
  });
});
