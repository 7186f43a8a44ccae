import type { TimeRange } from '@cuebird/domain/scoring/assessment';

import { addReplayMargin } from '@/components/studio/lineTiming';
import { useAccount } from '@/hooks/useAccount';
import { useAudioClipPlayer } from '@/hooks/useAudioClipPlayer';
import type { PlaybackOutcome } from '@/services/audio/audioClipPlayback';

// Small enough to leave out the neighbouring words.
const MARGIN_MS = 60;

/** Returns a function that plays a word or line of a clip or take. */
export function useExcerptPlayer(): (url: string, range: TimeRange) => Promise<PlaybackOutcome> {
  const { api } = useAccount();
  const { playAudio } = useAudioClipPlayer();
  return (url, range) => playAudio(api.resolveUrl(url), addReplayMargin(range, MARGIN_MS));
}
