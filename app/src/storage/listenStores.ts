import { episodeSummarySchema } from '@cuebird/domain/listen/episode';
import { episodeProgressSchema } from '@cuebird/domain/listen/progress';
import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import type { AccountStoreDefinition } from './accountStores';

export const PLAYBACK_RATES = [0.75, 0.9, 1, 1.25, 1.5];

const settingsSchema = z.object({
  playbackRate: z.literal(PLAYBACK_RATES),
  isAutoplayOn: z.boolean(),
  showsTranslation: z.boolean(),
});

export const listenSettingsStore: AccountStoreDefinition<z.infer<typeof settingsSchema>> = {
  name: 'listenSettings',
  schema: settingsSchema,
  initialState: { playbackRate: 1, isAutoplayOn: true, showsTranslation: true },
};

const historySchema = z.object({
  /** The most recently changed episodes. The server has them all. */
  progressById: z.record(z.string(), episodeProgressSchema),
  lastEpisode: episodeSummarySchema.nullable(),
});
export type ListeningHistory = z.infer<typeof historySchema>;

export const listeningHistoryStore: AccountStoreDefinition<ListeningHistory> = {
  name: 'listeningHistory',
  schema: historySchema,
  initialState: { progressById: {}, lastEpisode: null },
};

const downloadSchema = z.object({
  episode: episodeSummarySchema,
  /** Each status after `downloaded` names the cause of a failure. */
  status: z.enum(['queued', 'downloaded', 'interrupted', 'diskFull', 'missing', 'locked']),
});
export type Download = z.infer<typeof downloadSchema>;

export const downloadsStore: AccountStoreDefinition<{ downloads: Download[] }> = {
  name: 'episodeDownloads',
  schema: z.object({ downloads: z.array(downloadSchema) }),
  initialState: { downloads: [] },
};

export function selectDownload(
  { downloads }: { downloads: Download[] },
  episodeId: string,
): Download | undefined {
  return downloads.find(({ episode }) => episode.id === episodeId);
}

/** Counts the completed downloads and their audio. */
export function summarizeDownloads(state: {
  downloads: Download[];
}): Record<'count' | 'byteCount', number> {
  const completed = state.downloads.filter(({ status }) => status === 'downloaded');
  return {
    count: completed.length,
    byteCount: sumBy(completed, ({ episode }) => episode.sizeBytes),
  };
}
