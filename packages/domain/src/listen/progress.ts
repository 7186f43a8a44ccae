import { z } from 'zod';

/** A learner's state in one episode. Times are Unix milliseconds, and 0 means never. */
export const episodeProgressSchema = z.object({
  positionMs: z.int32().min(0),
  /** When positionMs last changed. */
  playedAtMs: z.int().min(0),
  isHeard: z.boolean(),
  /** When isHeard last changed. */
  markedAtMs: z.int().min(0),
});
export type EpisodeProgress = z.infer<typeof episodeProgressSchema>;
export type ProgressChange = Partial<Pick<EpisodeProgress, 'positionMs' | 'isHeard'>>;

export const EMPTY_PROGRESS: EpisodeProgress = {
  positionMs: 0,
  playedAtMs: 0,
  isHeard: false,
  markedAtMs: 0,
};

/** Takes the later position and, separately, the later heard mark. incoming wins a tie. */
export function mergeProgress(stored: EpisodeProgress, incoming: EpisodeProgress): EpisodeProgress {
  const { positionMs, playedAtMs } = incoming.playedAtMs >= stored.playedAtMs ? incoming : stored;
  const { isHeard, markedAtMs } = incoming.markedAtMs >= stored.markedAtMs ? incoming : stored;
  return { positionMs, playedAtMs, isHeard, markedAtMs };
}

/** The result wins a merge with progress even when the clock that gave nowMs is behind. */
export function applyProgressChange(
  progress: EpisodeProgress,
  { positionMs, isHeard }: ProgressChange,
  nowMs: number,
): EpisodeProgress {
  const playedAtMs = Math.max(nowMs, progress.playedAtMs + 1);
  const markedAtMs = Math.max(nowMs, progress.markedAtMs + 1);
  return {
    ...progress,
    ...(positionMs !== undefined && { positionMs, playedAtMs }),
    ...(isHeard !== undefined && { isHeard, markedAtMs }),
  };
}
