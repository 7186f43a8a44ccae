import { describe, expect, it } from 'vitest';

import { measureLevelDb } from '../../audio/levels';
import { ambienceSchema } from '../../scripts/scriptSchemas';
import { VOICE_LEVEL_DB } from '../../voices/synthesizeSpeech';
import { synthesizeAmbience } from '../synthesizeAmbience';

describe('synthesizeAmbience', () => {
  it.each(ambienceSchema.options)('keeps %s 20 to 36 dB below the voices', (ambience) => {
    const marginDb = VOICE_LEVEL_DB - measureLevelDb(synthesizeAmbience(ambience, 3000, 'seed'));

    expect(marginDb).toBeGreaterThan(20);
    expect(marginDb).toBeLessThan(36);
  });

  it('gives the same samples for the same seed', () => {
    expect(synthesizeAmbience('rain', 300, 'a')).toEqual(synthesizeAmbience('rain', 300, 'a'));
  });
});
