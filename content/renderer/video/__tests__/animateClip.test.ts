import { describe, expect, it } from 'vitest';

import { createTone } from '../../audio/__tests__/createTone';
import { concatenateAudio, createSilence, mixAudio } from '../../audio/samples';
import type { ClipScript } from '../../scripts/itemScript';
import { animateClip, FRAME_MS } from '../animateClip';
import { detectMouthShapes } from '../detectMouthShapes';

const line = { text: 'Hello.', translations: {}, pauseMs: 0 };
const script: ClipScript = {
  type: 'clip',
  id: 'en-gb-greeting',
  lang: 'en-GB',
  sortOrder: 0,
  title: 'Greeting',
  titleTranslations: {},
  level: 'A1',
  membersOnly: false,
  kind: 'dub',
  tags: [],
  series: null,
  background: 'cafe',
  ambience: null,
  song: null,
  cast: ['mia', 'ben'],
  spokenLines: [
    { ...line, speaker: 'mia', expression: 'happy' },
    { ...line, speaker: 'ben', expression: 'sad' },
  ],
};
const lines = [
  { startMs: 1280, endMs: 3280, samples: createTone(1000, 2000) },
  { startMs: 4000, endMs: 6000, samples: createTone(1000, 2000) },
];
const durationMs = 15_000;
const { frames } = animateClip(script, { durationMs, lines, voices: mixAudio(lines, durationMs) });
const getFrame = (timeMs: number) => frames[Math.floor(timeMs / FRAME_MS)];
const listTalkingIds = (timeMs: number) =>
  getFrame(timeMs).characters.flatMap((pose) => (pose.mouth === 'closed' ? [] : pose.id));

describe('animateClip', () => {
  it('moves the lips of the speaker only, and only during the line', () => {
    expect([500, 2000, 3600, 5000].map(listTalkingIds)).toEqual([[], ['mia'], [], ['ben']]);
  });

  it('cuts to the next speaker between the lines', () => {
    expect(getFrame(3280).framing).toEqual({ kind: 'wide' });
    expect(getFrame(3900).framing).toEqual({ kind: 'closeUp', characterId: 'ben' });
  });

  it("shows a line's expression no earlier than its shot", () => {
    expect([2000, 5000].map((timeMs) => getFrame(timeMs).characters[1].expression)).toEqual([
      'neutral',
      'sad',
    ]);
  });

  it('makes every character blink', () => {
    const blinkingPoses = frames.flatMap((frame) =>
      frame.characters.filter((pose) => pose.isBlinking),
    );

    expect(new Set(blinkingPoses.map((pose) => pose.id))).toEqual(new Set(script.cast));
  });
});

describe('detectMouthShapes', () => {
  it('tells open, front and back vowels from silence by their formants', () => {
    const sounds = [1100, 2700, 500].map((formantHz) => createTone(formantHz, 2 * FRAME_MS));
    const voice = concatenateAudio([createSilence(2 * FRAME_MS), ...sounds]);

    const steadyShapes = detectMouthShapes(voice, FRAME_MS).filter((_, index) => index % 2 === 1);

    expect(steadyShapes).toEqual(['closed', 'open', 'wide', 'round']);
  });
});
