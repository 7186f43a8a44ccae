import { spawnSync } from 'node:child_process';

export const VIEWPORTS = {
  'small-phone': { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  'tablet-portrait': { width: 820, height: 1180 },
  'tablet-landscape': { width: 1180, height: 820 },
};

/** Prefers the headless shell, which has no browser interface to draw and so is faster. */
function findChromium() {
  const { stdout } = spawnSync('which', ['chromium-headless-shell', 'chromium'], {
    encoding: 'utf8',
  });
  if (!stdout)
    throw new Error('The tests need Chromium: put `chromium` on PATH or set CHROMIUM_PATH.');
  return stdout.split('\n')[0];
}

export function createLaunchOptions(microphoneFilePath: string) {
  return {
    executablePath: process.env.CHROMIUM_PATH || findChromium(),
    args: [
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${microphoneFilePath}%noloop`,
      '--autoplay-policy=no-user-gesture-required',
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  };
}
