import { createHash } from 'node:crypto';

import { AVATAR_IDS } from '@cuebird/domain/accounts/profile';
import { Resvg } from '@resvg/resvg-js';
import { describe, expect, it } from 'vitest';

import { drawShot } from '../drawShot';
import { BACKGROUND_IDS, EXPRESSIONS, PROP_IDS } from '../shot';

const font = { loadSystemFonts: false };
const mia = { id: 'mia', mouth: 'closed', isBlinking: false, expression: 'neutral' };
const ben = { ...mia, id: 'ben' };
const wideShot = {
  backgroundId: 'harbour',
  characters: [mia, ben],
  framing: { kind: 'wide' },
  orientation: 'landscape',
};

function hashFrame(overrides) {
  const svg = drawShot({ ...wideShot, ...overrides });
  const { pixels } = new Resvg(svg, { font, fitTo: { mode: 'width', value: 320 } }).render();
  return createHash('sha256').update(pixels).digest('hex');
}

function countDistinctFrames(overridesList) {
  return new Set(overridesList.map(hashFrame)).size;
}

describe('drawShot', () => {
  it.each([
    ['landscape', [1280, 720]],
    ['portrait', [720, 1280]],
  ])('draws a %s frame at 720p', (orientation, expectedSize) => {
    const { width, height } = new Resvg(drawShot({ ...wideShot, orientation }), { font });

    expect([width, height]).toEqual(expectedSize);
  });

  it.each([
    ['backgroundId', BACKGROUND_IDS],
    ['propId', PROP_IDS],
  ])('draws a different frame for each %s', (field, values) => {
    const shots = values.map((value) => ({ [field]: value }));

    expect(countDistinctFrames(shots)).toBe(values.length);
  });

  it.each([
    ['id', AVATAR_IDS],
    ['expression', EXPRESSIONS],
    ['mouth', ['closed', 'narrow', 'open', 'wide', 'round']],
    ['isBlinking', [false, true]],
  ])('draws a different character for each value of %s', (field, values) => {
    const shots = values.map((value) => ({ characters: [{ ...mia, [field]: value }] }));

    expect(countDistinctFrames(shots)).toBe(values.length);
  });

  it('omits the other character from a close-up', () => {
    const framing = { kind: 'closeUp', characterId: 'mia' };

    expect(hashFrame({ framing, characters: [mia, ben] })).toBe(
      hashFrame({ framing, characters: [mia] }),
    );
  });

  it('rejects a close-up on a character who is not in the shot', () => {
    const shot = { ...wideShot, framing: { kind: 'closeUp', characterId: 'otto' } };

    expect(() => drawShot(shot)).toThrow('framing.characterId "otto" is not in characters');
  });

  it('rejects a shot without characters', () => {
    expect(() => drawShot({ ...wideShot, characters: [] })).toThrow('1 or 2 entries, got 0');
  });
});
