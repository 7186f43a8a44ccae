import type { Episode } from '@cuebird/domain/listen/episode';
import { findLineIndex } from '@cuebird/domain/listen/transcript';
import { clamp } from 'es-toolkit';
import { AppState } from 'react-native';
import { createStore } from 'zustand';

import { i18n } from '@/i18n/i18n';
import type { Account, AccountService } from '@/services/account';
import { abandonAudioFocus, requestAudioFocus } from '@/services/audio/audioFocus';
import { restorePlaybackMode, setAudioMode } from '@/services/audio/audioModes';
import { showToast } from '@/services/toasts';
import { listenSettingsStore } from '@/storage/listenStores';

import { AudioOutput } from './audioOutput';
import {
  classifyRequestFailure,
  diagnoseSourceFailure,
  loadEpisodeSource,
  type EpisodeSource,
} from './episodeSources';
import { ListeningSession } from './listeningSession';
import { IDLE_STATE, type PlayerState } from './playerState';

// iOS suspends a silent app in the background, so the next episode is requested before the end.
const PREFETCH_LEAD_MS = 20_000;
// AVPlayer reports no finish when it starts at the very end.
const MIN_SEEK_REMAINDER_MS = 250;

/** Plays episodes whether or not a screen shows them. */
export class EpisodePlayer implements AccountService {
  readonly store = createStore<PlayerState>(() => IDLE_STATE);
  private output: AudioOutput | null = null;
  private source: EpisodeSource | null = null;
  private session: ListeningSession | null = null;
  private nextSource: Promise<EpisodeSource | null> | null = null;
  /** Identifies the current episode's load, so that a superseded one is ignored when it settles. */
  private loadId = 0;
  // Creating a video player makes the iOS audio session mixable, which hides the lock-screen controls.
  private readonly appStateSubscription = AppState.addEventListener('change', () => {
    if (this.store.getState().status === 'playing') restorePlaybackMode();
  });

  constructor(private readonly account: Account) {}

  /** Plays an episode from its saved position. After a failure it loads the episode again. */
  async playEpisode(episodeId: string, loadedSource?: EpisodeSource): Promise<void> {
    const state = this.store.getState();
    if (state.episodeId === episodeId && state.status !== 'failed') return this.play();
    const loadId = this.resetState({ status: 'loading', episodeId });
    requestAudioFocus(this.pause);
    try {
      const source = loadedSource ?? (await loadEpisodeSource(this.account, episodeId));
      if (loadId !== this.loadId) return;
      this.source = source;
      this.session = new ListeningSession(this.account, source.episode);
      this.store.setState({ episode: source.episode, positionMs: this.session.positionMs });
      this.getOutput().loadSource(source.audioUri);
    } catch (error) {
      if (loadId === this.loadId)
        this.store.setState({ status: 'failed', failure: classifyRequestFailure(error) });
    }
  }

  async play(): Promise<void> {
    const { status } = this.store.getState();
    if (status !== 'paused' && status !== 'ended') return;
    if (status === 'ended') this.seekTo(0);
    await this.startOutput();
  }

  readonly pause = (): void => {
    const { status } = this.store.getState();
    if (status !== 'playing' && status !== 'loading') return;
    this.store.setState({ status: 'paused' });
    this.output?.pause();
    this.session?.flushChanges();
  };

  seekTo(requestedPositionMs: number): void {
    const { episode, status, repeatedLineIndex } = this.store.getState();
    if (!episode) return;
    const lastPositionMs = Math.max(0, episode.durationMs - MIN_SEEK_REMAINDER_MS);
    const positionMs = clamp(Math.round(requestedPositionMs), 0, lastPositionMs);
    this.store.setState({ positionMs, status: status === 'ended' ? 'paused' : status });
    this.setLineRepeat(repeatedLineIndex !== null);
    this.session?.recordPosition(positionMs);
    void this.output?.seekTo(positionMs);
  }

  seekBy(offsetMs: number): void {
    this.seekTo(this.store.getState().positionMs + offsetMs);
  }

  /** While isOn, the current line plays again each time that it ends. */
  setLineRepeat(isOn: boolean): void {
    const { episode, positionMs } = this.store.getState();
    const lines = episode?.lines ?? [];
    const repeatedLineIndex = isOn && lines.length > 0 ? findLineIndex(lines, positionMs) : null;
    this.store.setState({ repeatedLineIndex });
  }

  setPlaybackRate(playbackRate: number): void {
    this.account.getStore(listenSettingsStore).setState({ playbackRate });
    this.output?.setPlaybackRate(playbackRate);
  }

  dismiss(): void {
    this.pause();
    this.store.setState({ isDismissed: true });
  }

  stop(): void {
    this.resetState({});
    this.appStateSubscription.remove();
    abandonAudioFocus(this.pause);
    this.output?.release();
    this.output = null;
  }

  private getSettings(): typeof listenSettingsStore.initialState {
    return this.account.getStore(listenSettingsStore).getState();
  }

  private getOutput(): AudioOutput {
    this.output ??= new AudioOutput({
      onLoad: () => void this.handleLoad(),
      onPosition: (positionMs) => this.handlePosition(positionMs),
      onRemoteChange: (isPlaying) => void (isPlaying ? this.play() : this.pause()),
      onBufferingChange: (isBuffering) => this.store.setState({ isBuffering }),
      onFinish: () => void this.handleFinish(),
      onError: () => void this.handleError(),
    });
    return this.output;
  }

  /** Saves and unloads the current episode, and returns the next loadId. */
  private resetState(state: Partial<PlayerState>): number {
    this.output?.unloadSource();
    this.session?.flushChanges();
    this.source = null;
    this.session = null;
    this.nextSource = null;
    this.store.setState({ ...IDLE_STATE, ...state });
    return ++this.loadId;
  }

  private async startOutput(): Promise<void> {
    this.store.setState({ status: 'playing', isDismissed: false });
    requestAudioFocus(this.pause);
    try {
      // The Studio replaces the audio mode, so it is set before every start.
      await setAudioMode('playback');
      if (this.store.getState().status === 'playing') this.output?.play();
    } catch {
      // iOS refuses to activate the audio session during a call.
      this.pause();
      showToast({ message: i18n.t('listen:player.audioBusy') });
    }
  }

  private async handleLoad(): Promise<void> {
    const { episode, positionMs } = this.store.getState();
    const { output, loadId } = this;
    if (!episode || !output) return;
    output.showOnLockScreen({
      title: episode.title,
      artist: i18n.t(`listen:channels.${episode.theme}.name`),
      albumTitle: 'Cuebird',
    });
    // iOS keeps the pitch algorithm on the item, so the rate is set again for each source.
    output.setPlaybackRate(this.getSettings().playbackRate);
    await output.seekTo(positionMs);
    const { status } = this.store.getState();
    if (loadId === this.loadId && (status === 'loading' || status === 'playing'))
      await this.startOutput();
  }

  private handlePosition(positionMs: number): void {
    const { episode, status, repeatedLineIndex } = this.store.getState();
    if (!episode || status === 'ended') return;
    if (status === 'playing')
      this.session?.recordPlayback(positionMs, this.getSettings().playbackRate);
    else this.session?.recordPosition(positionMs);

    const repeatedLine = repeatedLineIndex === null ? null : episode.lines[repeatedLineIndex];
    if (repeatedLine && positionMs >= repeatedLine.endMs) return this.seekTo(repeatedLine.startMs);
    this.store.setState({ positionMs });
    if (episode.durationMs - positionMs <= PREFETCH_LEAD_MS) void this.loadNextSource(episode);
  }

  /** Resolves to null when autoplay is off or the next episode cannot be loaded. */
  private async loadNextSource({ nextEpisodeId }: Episode): Promise<EpisodeSource | null> {
    if (!nextEpisodeId || !this.getSettings().isAutoplayOn) return null;
    this.nextSource ??= loadEpisodeSource(this.account, nextEpisodeId).catch(() => null);
    return this.nextSource;
  }

  private async handleFinish(): Promise<void> {
    const { episode, repeatedLineIndex } = this.store.getState();
    const { loadId } = this;
    if (!episode) return;
    if (repeatedLineIndex !== null) {
      this.seekTo(episode.lines[repeatedLineIndex].startMs);
      return this.startOutput();
    }
    this.store.setState({ status: 'ended', positionMs: episode.durationMs });
    this.session?.recordFinish();
    const nextSource = await this.loadNextSource(episode);
    if (nextSource && loadId === this.loadId && this.store.getState().status === 'ended')
      await this.playEpisode(nextSource.episode.id, nextSource);
  }

  private async handleError(): Promise<void> {
    const { source, loadId } = this;
    if (!source) return;
    this.session?.flushChanges();
    const failure = await diagnoseSourceFailure(this.account, source);
    if (loadId !== this.loadId) return;
    const wasPlaying = this.store.getState().status === 'playing';
    this.store.setState({ status: 'failed', failure });
    // A download that was removed while it played continues as a stream.
    if (wasPlaying && source.isDownloaded && failure === 'interrupted')
      await this.playEpisode(source.episode.id);
  }
}

export function createEpisodePlayer(account: Account): EpisodePlayer {
  return new EpisodePlayer(account);
}
