import { useMemo } from 'react';

import { NativeEmitter } from './nativeEmitter';

class MockVideoPlayer extends NativeEmitter {
  status = 'readyToPlay';
  playing = false;
  muted = false;
  currentTime = 0;
  replaceAsync = jest.fn(async (source) => void (this.source = source));

  constructor(public source) {
    super();
  }

  play() {
    this.playing = true;
    this.emit('playingChange', { isPlaying: true });
  }

  pause() {
    this.playing = false;
    this.emit('playingChange', { isPlaying: false });
  }
}

export const nativeVideo = { players: [] as MockVideoPlayer[] };

function createVideoPlayer(source, configure?) {
  const player = new MockVideoPlayer(source);
  configure?.(player);
  nativeVideo.players.push(player);
  return player;
}

export const videoModule = {
  useVideoPlayer: (source, configure) =>
    useMemo(() => createVideoPlayer(source, configure), [source, configure]),
  VideoView: () => null,
};
