import type { Episode } from '@cuebird/domain/listen/episode';

import type { PlaybackFailure } from './episodeSources';

export interface PlayerState {
  status: 'idle' | 'loading' | 'playing' | 'paused' | 'ended' | 'failed';
  episodeId: string | null;
  /** Null until the episode of episodeId has been read. */
  episode: Episode | null;
  positionMs: number;
  isBuffering: boolean;
  repeatedLineIndex: number | null;
  failure: PlaybackFailure | null;
  /** The learner closed the mini player. It returns when playback does. */
  isDismissed: boolean;
}

export const IDLE_STATE: PlayerState = {
  status: 'idle',
  episodeId: null,
  episode: null,
  positionMs: 0,
  isBuffering: false,
  repeatedLineIndex: null,
  failure: null,
  isDismissed: false,
};
