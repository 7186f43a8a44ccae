import type { TestLearner } from '@cuebird/dev/server/testing/testServer';
import type { Browser, Page } from '@playwright/test';

import { VIEWPORTS } from './browserOptions';

export interface DeviceOptions {
  /** Opens the app signed in to this account. */
  learner?: Pick<TestLearner, 'token' | 'fetch'>;
  /** A deep link, such as `/words`. */
  path?: string;
  viewport?: keyof typeof VIEWPORTS;
  hasMicrophonePermission?: boolean;
  /** Runs before the app loads, for example to install routes or a clock. */
  beforeLoad?(page: Page): Promise<unknown>;
}

const apiUrlsByPage = new WeakMap<Page, string>();

/** Chromium's voice processing would alter the takes before they are scored. */
function disableVoiceProcessing() {
  const { mediaDevices } = navigator;
  const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = () =>
    getUserMedia({
      audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
    });
}

/** The fake permission prompt, which the headless shell needs, would grant every request. */
function denyMicrophone() {
  navigator.mediaDevices.getUserMedia = () =>
    Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
}

async function createSessionEntries(learner: DeviceOptions['learner']) {
  if (!learner) return [];
  const profile = await (await learner.fetch('/me')).json();
  return [
    { name: 'dev/sessionToken', value: learner.token },
    { name: 'device/profile', value: JSON.stringify({ version: 1, value: { profile } }) },
  ];
}

/** Opens the app in a browser context with storage of its own, as on a separate device. */
export async function openDevice(browser: Browser, apiUrl: string, options: DeviceOptions) {
  const { learner, path = '/', viewport = 'phone', hasMicrophonePermission = true } = options;
  const origin = String(process.env.PREVIEW_URL);
  const localStorage = [
    { name: 'dev/apiUrl', value: apiUrl },
    ...(await createSessionEntries(learner)),
  ];
  const context = await browser.newContext({
    baseURL: origin,
    viewport: VIEWPORTS[viewport],
    locale: 'en-US',
    reducedMotion: 'reduce',
    permissions: hasMicrophonePermission ? ['microphone'] : [],
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  });
  await context.addInitScript(hasMicrophonePermission ? disableVoiceProcessing : denyMicrophone);
  const page = await context.newPage();
  apiUrlsByPage.set(page, apiUrl);
  await options.beforeLoad?.(page);
  await page.goto(path);
  return page;
}

/** Cuts the connection to the API. The app itself still reloads, as an installed app does. */
export async function disconnectFromApi(page: Page) {
  await page.route(`${apiUrlsByPage.get(page)}/**`, (route) => route.abort('internetdisconnected'));
}

export async function reconnectToApi(page: Page) {
  await page.context().setOffline(true);
  await page.unroute(`${apiUrlsByPage.get(page)}/**`);
  await page.context().setOffline(false);
}
