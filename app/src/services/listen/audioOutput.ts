import { createAudioPlayer, type AudioMetadata, type AudioStatus } from 'expo-audio';

const STATUS_INTERVAL_MS = 200;
const STALL_TIMEOUT_MS = 20_000;

export interface AudioOutputListener {
  onLoad(): void;
  onPosition(positionMs: number): void;
  /** The lock screen, a headset button or a call started or stopped playback. */
  onRemoteChange(isPlaying: boolean): void;
  onBufferingChange(isBuffering: boolean): void;
  onFinish(): void;
  /** The source could not be loaded, or it stalled for STALL_TIMEOUT_MS. */
  onError(): void;
}

/** One expo-audio player that outlives every screen, with its status updates turned into events. */
export class AudioOutput {
  // Without keepAudioSessionActive, iOS ends the session between episodes and silences a video
  // that has just paused this player.
  private readonly player = createAudioPlayer(null, {
    updateInterval: STATUS_INTERVAL_MS,
    keepAudioSessionActive: true,
  });
  private readonly subscription = this.player.addListener('playbackStatusUpdate', (status) =>
    this.handleStatus(status),
  );
  private phase: 'empty' | 'loading' | 'paused' | 'playing' = 'empty';
  private pendingSeekCount = 0;
  private stallTimer: ReturnType<typeof setTimeout> | null = null;
  private isOnLockScreen = false;

  constructor(private readonly listener: AudioOutputListener) {}

  loadSource(uri: string): void {
    this.unloadSource();
    this.phase = 'loading';
    this.setBuffering(true);
    this.player.replace({ uri });
  }

  unloadSource(): void {
    this.pause();
    this.phase = 'empty';
    this.setBuffering(false);
  }

  play(): void {
    if (this.phase !== 'paused') return;
    this.player.play();
    this.phase = 'playing';
  }

  pause(): void {
    if (this.phase !== 'playing') return;
    this.phase = 'paused';
    this.setBuffering(false);
    this.player.pause();
  }

  async seekTo(positionMs: number): Promise<void> {
    if (this.phase === 'empty' || this.phase === 'loading') return;
    this.pendingSeekCount += 1;
    try {
      // Without the two tolerances of 0, iOS may seek to any nearby position.
      await this.player.seekTo(positionMs / 1000, 0, 0);
    } finally {
      this.pendingSeekCount -= 1;
    }
  }

  setPlaybackRate(playbackRate: number): void {
    this.player.setPlaybackRate(playbackRate, 'high');
  }

  showOnLockScreen(metadata: AudioMetadata): void {
    // iOS adds its remote command handlers again on each activation, so that happens only once.
    if (this.isOnLockScreen) return this.player.updateLockScreenMetadata(metadata);
    this.isOnLockScreen = true;
    const options = { showSeekBackward: true, showSeekForward: true };
    this.player.setActiveForLockScreen(true, metadata, options);
  }

  release(): void {
    this.unloadSource();
    this.subscription.remove();
    this.player.clearLockScreenControls();
    this.player.remove();
    this.player.release();
  }

  private setBuffering(isBuffering: boolean): void {
    if (isBuffering === (this.stallTimer !== null)) return;
    if (this.stallTimer !== null) clearTimeout(this.stallTimer);
    this.stallTimer = isBuffering ? setTimeout(() => this.reportError(), STALL_TIMEOUT_MS) : null;
    this.listener.onBufferingChange(isBuffering);
  }

  private reportError(): void {
    this.unloadSource();
    this.listener.onError();
  }

  // A status can predate the last command, so the player's live properties confirm each change.
  private handleStatus(status: AudioStatus): void {
    if (this.phase === 'empty') return;
    if (status.error) return this.reportError();
    if (this.phase === 'loading') {
      if (!status.isLoaded || !this.player.isLoaded) return;
      this.phase = 'paused';
      this.setBuffering(false);
      return this.listener.onLoad();
    }
    if (status.didJustFinish) {
      if (this.phase !== 'playing') return;
      // ExoPlayer would otherwise start again at the next seek.
      this.pause();
      return this.listener.onFinish();
    }
    if (this.pendingSeekCount > 0) return;

    this.listener.onPosition(Math.max(0, Math.round(status.currentTime * 1000)));
    if (!status.isBuffering && status.playing !== (this.phase === 'playing'))
      this.followRemoteChange(!this.player.paused);
    this.setBuffering(status.isBuffering && this.phase === 'playing');
  }

  private followRemoteChange(isPlaying: boolean): void {
    if (isPlaying === (this.phase === 'playing')) return;
    this.phase = isPlaying ? 'playing' : 'paused';
    this.listener.onRemoteChange(isPlaying);
  }
}
