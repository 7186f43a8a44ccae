import { describe, expect, it } from 'vitest';

import {
  joinTexts,
  listSplitOffsets,
  mergeLines,
  renameSpeakers,
  shiftLines,
  splitLine,
  suggestSplitOffset,
} from '../lineEditing';

function createLine(startMs, endMs, text, speaker = '') {
  return { startMs, endMs, text, speaker, translation: '' };
}

describe('shiftLines', () => {
  const lines = [createLine(1000, 2000, 'Hello.'), createLine(3000, 4000, 'Hi.')];

  it('moves every line by the offset', () => {
    expect(shiftLines(lines, 500)).toMatchObject([
      { startMs: 1500, endMs: 2500 },
      { startMs: 3500, endMs: 4500 },
    ]);
  });

  it('stops where the first line starts at 0', () => {
    expect(shiftLines(lines, -5000)).toMatchObject([{ startMs: 0 }, { startMs: 2000 }]);
  });
});

describe('splitLine', () => {
  it('divides the time in proportion to the text', () => {
    expect(splitLine(createLine(0, 1000, 'Come here.'), 5)).toMatchObject([
      { startMs: 0, endMs: 500, text: 'Come' },
      { startMs: 500, endMs: 1000, text: 'here.' },
    ]);
  });

  it('refuses an offset that leaves one part empty', () => {
    expect(() => splitLine(createLine(0, 1000, 'Hi'), 2)).toThrow(RangeError);
  });
});

describe('suggestSplitOffset', () => {
  it.each([
    ['It is late. We should go home now, Mia.', 'It is late. '],
    ['If you see Mr. Lin today, say hello.', 'If you see Mr. Lin today, '],
    ['太晚了，我们回家吧。', '太晚了，'],
    ['明日の朝に港で会いましょう', '明日の朝に港で'],
  ])('splits %j after %j', (text, firstPart) => {
    expect(suggestSplitOffset(text)).toBe(firstPart.length);
  });

  it('finds no offset in one word', () => {
    expect(suggestSplitOffset('Harbour.')).toBeNull();
  });
});

it('offers no split offset before punctuation', () => {
  expect(listSplitOffsets('你好。')).toEqual([1]);
});

describe('mergeLines', () => {
  it('spans both lines and keeps the known speaker', () => {
    const merged = mergeLines(createLine(0, 900, 'Come'), createLine(1000, 2000, 'here.', 'Mia'));

    expect(merged).toEqual(createLine(0, 2000, 'Come here.', 'Mia'));
  });

  it('returns null when the result is too long to record', () => {
    expect(mergeLines(createLine(0, 900, 'Come'), createLine(15_000, 16_000, 'here.'))).toBeNull();
  });
});

it('joins Japanese rows without a space', () => {
  expect(joinTexts(['ありがとう。', 'またね'])).toBe('ありがとう。またね');
});

it('renames a speaker on all of their lines', () => {
  const lines = ['Man', 'Mia', 'Man'].map((speaker) => createLine(0, 1000, 'Hi.', speaker));

  const speakers = renameSpeakers(lines, new Map([['Man', ' Ben ']])).map((line) => line.speaker);

  expect(speakers).toEqual(['Ben', 'Mia', 'Ben']);
});
