import { getStudyLanguage } from '@cuebird/domain/languages';
import { episodeSummarySchema, type Episode } from '@cuebird/domain/listen/episode';
import { calculateResumePositionMs } from '@cuebird/domain/listen/transcript';

import type { Account } from '@/services/account';
import { activityEvent } from '@/services/sync/events/activityEvents';
import { listeningHistoryStore } from '@/storage/listenStores';

import { storeProgress, syncProgress } from './episodeProgress';

const STORE_INTERVAL_MS = 3_000;
const SYNC_INTERVAL_MS = 30_000;
// A longer step between two positions is a seek from the lock screen.
const MAX_PLAYBACK_STEP_MS = 5_000;

/**
 * Saves the position, study time and heard mark of one episode. It measures time by the audio's
 * position, since Android runs no JavaScript timer while the screen is off.
 */
export class ListeningSession {
  positionMs: number;
  private storedPositionMs: number;
  private syncedPositionMs: number;
  private unreportedMs = 0;

  constructor(
    private readonly account: Account,
    readonly episode: Episode,
  ) {
    this.positionMs = calculateResumePositionMs(
      episode,
      storeProgress(account, episode).positionMs,
    );
    this.storedPositionMs = this.positionMs;
    this.syncedPositionMs = this.positionMs;
    const lastEpisode = episodeSummarySchema.parse(episode);
    account.getStore(listeningHistoryStore).setState({ lastEpisode });
  }

  recordPlayback(positionMs: number, playbackRate: number): void {
    const stepMs = positionMs - this.positionMs;
    if (stepMs > 0 && stepMs <= MAX_PLAYBACK_STEP_MS) this.unreportedMs += stepMs / playbackRate;
    this.recordPosition(positionMs);
    if (this.unreportedMs >= SYNC_INTERVAL_MS) this.flushChanges();
  }

  recordPosition(positionMs: number): void {
    this.positionMs = positionMs;
    if (Math.abs(positionMs - this.storedPositionMs) < STORE_INTERVAL_MS) return;
    this.storedPositionMs = positionMs;
    storeProgress(this.account, this.episode, { positionMs });
  }

  recordFinish(): void {
    this.positionMs = 0;
    this.syncPosition({ isHeard: true });
    this.reportStudyTime();
  }

  flushChanges(): void {
    if (this.positionMs !== this.syncedPositionMs) this.syncPosition();
    this.reportStudyTime();
  }

  private syncPosition(mark?: { isHeard: boolean }): void {
    this.storedPositionMs = this.positionMs;
    this.syncedPositionMs = this.positionMs;
    syncProgress(this.account, this.episode, { positionMs: this.positionMs, ...mark });
  }

  private reportStudyTime(): void {
    const durationMs = Math.round(this.unreportedMs);
    if (durationMs === 0) return;
    this.unreportedMs = 0;
    const studyLanguage = getStudyLanguage(this.episode.lang);
    this.account.outbox.addEvent(activityEvent, { kind: 'listening', studyLanguage, durationMs });
  }
}
