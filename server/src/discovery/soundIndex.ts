import type { ExpectedPhoneme } from '@cuebird/scorer/text/preparedText';
import { eq } from 'drizzle-orm';
import { countBy, identity } from 'es-toolkit';

import { clipLines } from '../clips/tables';
import type { Database } from '../database/connection';
import { clipSounds } from './tables';

function listSoundIds({ phoneme, soundId = phoneme, tones }: ExpectedPhoneme): string[] {
  return tones ? [soundId, `tone${tones[0]}`] : [soundId];
}

/** Recounts the sounds in the preferred pronunciation of each clip's lines. */
export async function indexClipSounds(transaction: Database, clipIds: string[]): Promise<void> {
  for (const clipId of clipIds) {
    const lines = await transaction
      .select({ preparedText: clipLines.preparedText })
      .from(clipLines)
      .where(eq(clipLines.clipId, clipId));
    const soundIds = lines
      .flatMap((line) => line.preparedText.words)
      .flatMap((word) => word.pronunciations[0])
      .flatMap(listSoundIds);
    await transaction.delete(clipSounds).where(eq(clipSounds.clipId, clipId));
    if (soundIds.length > 0) {
      const soundCounts = countBy(soundIds, identity);
      await transaction.insert(clipSounds).values({ clipId, soundCounts });
    }
  }
}
