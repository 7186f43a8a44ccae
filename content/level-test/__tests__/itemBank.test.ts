import { readdirSync } from 'node:fs';

import { countBy, uniq } from 'es-toolkit';
import { expect, it } from 'vitest';

import { AUDIO_DIRECTORY, listAudioFileNames, loadItemBank } from '../itemBank';

const bank = loadItemBank();

it('has at least three items of each level and skill', () => {
  const counts = Object.values(countBy(bank, ({ level, skill }) => `${level} ${skill}`));

  expect(counts).toHaveLength(24);
  expect(Math.min(...counts)).toBeGreaterThanOrEqual(3);
});

it('has distinct ids', () => {
  expect(uniq(bank.map((item) => item.id))).toHaveLength(bank.length);
});

it('has distinct options in each item', () => {
  for (const { options } of bank) expect(uniq(options)).toEqual(options);
});

it('gives scripts to listening items and passages to reading items', () => {
  for (const { id, skill, script, passage } of bank) {
    expect(script !== undefined, id).toBe(skill === 'listening');
    expect(passage !== undefined, id).toBe(skill === 'reading');
  }
});

it('has rendered audio for exactly the current scripts', () => {
  expect(readdirSync(AUDIO_DIRECTORY).sort()).toEqual(listAudioFileNames().sort());
});

it('gives no advantage to choosing the longest option', () => {
  const itemsWithLongestAnswer = bank.filter(({ options: [answer, ...distractors] }) =>
    distractors.every((distractor) => distractor.length < answer.length),
  );

  expect(itemsWithLongestAnswer.length / bank.length).toBeLessThanOrEqual(0.25);
});
