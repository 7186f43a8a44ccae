import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { eq } from 'drizzle-orm';

import { clipLines, clips, type ClipRow } from '../clips/tables';
import type { ServerContext } from '../context';
import { downloadMediaFile, runInTemporaryDirectory } from '../media/localFiles';
import type { MediaStore } from '../media/mediaStore';
import { decodeRecording } from '../recordings/decodeRecording';
import type { WorkRow } from '../works/tables';
import { getWorkMediaPrefix, listCurrentTakeRows } from '../works/workRows';
import { placeTake } from './placeTake';
import { renderMix, type MixVoice } from './renderMix';

/** Uses the scorer's decoder: ffmpeg trims the encoder's delay, which would shift speechRange. */
async function writeTakePcm(
  mediaStore: MediaStore,
  audioKey: string,
  directory: string,
): Promise<Pick<MixVoice, 'pcmPath' | 'sampleRateHz'>> {
  const recording = await decodeRecording(await buffer(await mediaStore.openReadStream(audioKey)));
  if (recording.status !== 'decoded')
    throw new Error(`audioKey ${audioKey} is ${recording.status}`);
  const pcmPath = path.join(directory, `${randomUUID()}.pcm`);
  await writeFile(pcmPath, recording.samples);
  return { pcmPath, sampleRateHz: recording.sampleRateHz };
}

async function loadVoices(
  { database, mediaStore }: ServerContext,
  clip: ClipRow,
  work: WorkRow,
  directory: string,
): Promise<MixVoice[]> {
  const lines = await database
    .select()
    .from(clipLines)
    .where(eq(clipLines.clipId, clip.id))
    .orderBy(clipLines.index);
  const voices: MixVoice[] = [];
  for (const { assessment, speechRms, audioKey, line: recordedLine } of await listCurrentTakeRows(
    database,
    work.id,
  )) {
    if (!assessment || speechRms === null) continue;
    // If the clip was edited since, the take keeps the position of the line as it was recorded.
    const line = lines.find(
      ({ startMs, text }) => startMs === recordedLine.startMs && text === recordedLine.text,
    ) ?? { ...recordedLine, reference: null };
    const nextLine = lines.find(({ startMs }) => startMs > line.startMs);
    voices.push({
      ...placeTake({ speechRange: assessment.speechRange, speechRms }, line, nextLine, clip),
      ...(await writeTakePcm(mediaStore, audioKey, directory)),
      lineRange: line,
    });
  }
  return voices;
}

/**
 * Mixes the voices of one work, or of the two works of a joint dub, and stores a copy with each.
 * Returns the keys in the order of mixedWorks; they are null when the clip has been deleted.
 */
export async function mixWorks(
  context: ServerContext,
  mixedWorks: WorkRow[],
): Promise<(string | null)[]> {
  const { database, mediaStore } = context;
  const [clip] = await database.select().from(clips).where(eq(clips.id, mixedWorks[0].clipId));
  const { mediaKey, backgroundKey } = clip;
  if (!mediaKey) return mixedWorks.map(() => null);

  return runInTemporaryDirectory(async (directory) => {
    const outputPath = path.join(directory, 'mix.mp4');
    const voicesByWork = await Promise.all(
      mixedWorks.map((work) => loadVoices(context, clip, work, directory)),
    );
    const sources = {
      videoPath: await downloadMediaFile(mediaStore, mediaKey, directory),
      backgroundPath:
        backgroundKey && (await downloadMediaFile(mediaStore, backgroundKey, directory)),
      voices: voicesByWork.flat(),
    };
    await renderMix(sources, outputPath);

    // Clients cache media by URL, so each version of a mix has its own key.
    const mixKeys = mixedWorks.map((work) => `${getWorkMediaPrefix(work)}/mix-${randomUUID()}.mp4`);
    for (const mixKey of mixKeys) await mediaStore.writeFile(mixKey, createReadStream(outputPath));
    return mixKeys;
  });
}
