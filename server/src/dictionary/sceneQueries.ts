import type { LineWord } from '@cuebird/domain/clips/clip';
import type { WordScene } from '@cuebird/domain/dictionary/word';
import { joinReadings } from '@cuebird/domain/dictionary/wordText';
import type { LearningLanguage } from '@cuebird/domain/languages';
import { and, desc, eq, isNull, sql, type Column, type SQL } from 'drizzle-orm';
import { memoize } from 'es-toolkit';

import { clipLines, clips } from '../clips/tables';
import type { ServerContext } from '../context';
import { signMediaUrl } from '../media/mediaUrls';
import { equalsAny } from './equalsAny';
import { wordScenes } from './tables';

/** Returns a condition that holds when a clip in lang says the word. */
export function hasScene(wordId: Column, lang: LearningLanguage): SQL {
  const isMatch = and(eq(wordScenes.wordId, wordId), eq(wordScenes.lang, lang));
  return sql`exists (select from ${wordScenes} where ${isMatch})`;
}

/** Prefers catalogue clips to uploads, then clips made for teaching words, and songs least. */
export async function loadScenes(
  context: ServerContext,
  lang: LearningLanguage,
  wordIds: string[],
): Promise<Map<string, WordScene>> {
  const { wordId, clipId, lineIndex, wordIndex } = wordScenes;
  const bestScenes = context.database
    .selectDistinctOn([wordId], { wordId, clipId, lineIndex, wordIndex })
    .from(wordScenes)
    .innerJoin(clips, eq(clips.id, clipId))
    .where(and(equalsAny(wordId, wordIds), eq(wordScenes.lang, lang)))
    .orderBy(
      wordId,
      desc(isNull(clips.ownerId)),
      desc(eq(clips.kind, 'vocab')),
      eq(clips.kind, 'song'),
      clips.sortOrder,
    )
    .as('best_scenes');
  const rows = await context.database
    .select({
      wordId: bestScenes.wordId,
      mediaKey: clips.mediaKey,
      coverKey: clips.coverKey,
      readings: sql<(string | null)[]>`jsonb_path_query_array(${clipLines.words}, '$[*].reading')`,
      scene: {
        clipId: clips.id,
        clipTitle: clips.title,
        aspectRatio: sql<number>`${clips.width}::float / ${clips.height}`,
        lineIndex: clipLines.index,
        startMs: clipLines.startMs,
        endMs: clipLines.endMs,
        text: clipLines.text,
        translations: clipLines.translations,
        lineWord: sql<LineWord>`${clipLines.words} -> ${bestScenes.wordIndex}`,
      },
    })
    .from(bestScenes)
    .innerJoin(clips, eq(clips.id, bestScenes.clipId))
    .innerJoin(
      clipLines,
      and(eq(clipLines.clipId, bestScenes.clipId), eq(clipLines.index, bestScenes.lineIndex)),
    );

  const signUrl = memoize((key: string) => signMediaUrl(context, key));
  const scenes = new Map<string, WordScene>();
  for (const row of rows) {
    if (!row.mediaKey) continue;
    const coverUrl = row.coverKey && signUrl(row.coverKey);
    scenes.set(row.wordId, {
      mediaUrl: signUrl(row.mediaKey),
      coverUrl,
      reading: joinReadings(row.readings),
      ...row.scene,
    });
  }
  return scenes;
}
