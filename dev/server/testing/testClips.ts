import { randomUUID } from 'node:crypto';

import { saveClip, type ClipColumns } from '@cuebird/server/clips/clipChanges';
import { clips, series } from '@cuebird/server/clips/tables';
import type { ServerContext } from '@cuebird/server/context';
import { prepareLines } from '@cuebird/server/scoring/prepareLines';
import { works, type WorkRow } from '@cuebird/server/works/tables';
import { eq } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

const LINE_DURATION_MS = 2000;
const DEFAULT_LINES = [{ speaker: 'Mia', text: 'Good morning.' }];

export interface TestClip extends Partial<ClipColumns> {
  id: string;
  lines?: { speaker: string; text: string }[];
}

/** Saves a public American English clip at A2. No file exists at its default mediaKey. */
export async function createTestClip(
  context: ServerContext,
  { lines = DEFAULT_LINES, lang = 'en-US', ...columns }: TestClip,
): Promise<void> {
  const timedLines = lines.map((line, index) => ({
    ...line,
    startMs: index * LINE_DURATION_MS,
    endMs: (index + 1) * LINE_DURATION_MS,
    translations: {},
    reference: null,
  }));
  const clip: ClipColumns = {
    lang,
    title: columns.id,
    kind: 'dub',
    level: 'A2',
    status: 'approved',
    sortOrder: 0,
    durationMs: lines.length * LINE_DURATION_MS,
    width: 1280,
    height: 720,
    speakers: uniq(lines.map((line) => line.speaker)).map((name) => ({ name, avatarId: null })),
    mediaKey: `test-clips/${columns.id}.mp4`,
    ...columns,
  };
  const preparedLines = await prepareLines(context.textPreparer, timedLines, lang);
  await saveClip(context, context.database, clip, preparedLines);
}

/** Saves a series whose episodes have the ids `<seriesId>-1`, `<seriesId>-2` and so on. */
export async function createTestSeries(
  context: ServerContext,
  seriesId: string,
  episodes: Omit<TestClip, 'id'>[],
): Promise<void> {
  await context.database.insert(series).values({
    id: seriesId,
    lang: 'en-US',
    title: seriesId,
    titleTranslations: {},
    description: { en: 'A story.', zh: '一个故事。' },
  });
  for (const [index, episode] of episodes.entries()) {
    const episodeNumber = index + 1;
    const id = `${seriesId}-${episodeNumber}`;
    await createTestClip(context, { id, kind: 'series', seriesId, episodeNumber, ...episode });
  }
}

/** Saves a finished work that has a score but no takes and no mix. */
export async function createScoredWork(
  { database, clock }: ServerContext,
  work: Pick<WorkRow, 'userId' | 'clipId' | 'overall'> & Partial<WorkRow>,
): Promise<void> {
  const [{ lang }] = await database.select().from(clips).where(eq(clips.id, work.clipId));
  await database.insert(works).values({
    id: randomUUID(),
    lang,
    status: 'done',
    startedAsMember: false,
    createdAt: clock.getNow(),
    finishedAt: clock.getNow(),
    ...work,
  });
}
