let pauseCurrentSource: (() => void) | null = null;

/** Pauses whichever other source in the app is playing. Call it before playing. */
export function requestAudioFocus(pauseSource: () => void): void {
  const pausePreviousSource = pauseCurrentSource;
  pauseCurrentSource = pauseSource;
  if (pausePreviousSource !== pauseSource) pausePreviousSource?.();
}

/** Call it before the source's player is released: a released native player throws when paused. */
export function abandonAudioFocus(pauseSource: () => void): void {
  if (pauseCurrentSource === pauseSource) pauseCurrentSource = null;
}

export function pauseAllAudio(): void {
  pauseCurrentSource?.();
}
