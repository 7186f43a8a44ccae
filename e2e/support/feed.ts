import type { Page } from '@playwright/test';

/** Scrolls by whole pages, since the browser preview does not snap as a phone does. */
export function scrollFeed(page: Page, pageCount: number) {
  return page.getByTestId('feed').evaluate((list, count) => {
    list.scrollTop += count * list.clientHeight;
  }, pageCount);
}

export function listVideos(page: Page) {
  return page.locator('video').evaluateAll((videos: HTMLVideoElement[]) =>
    videos.map((video) => ({
      url: video.src,
      isPlaying: !video.paused,
      positionMs: video.currentTime * 1000,
    })),
  );
}

export async function listPlayingUrls(page: Page) {
  return (await listVideos(page)).filter((video) => video.isPlaying).map((video) => video.url);
}

/** Makes every video request fail until page.unrouteAll is called. */
export async function blockVideos(page: Page) {
  await page.route(/\.mp4/, (route) => route.abort());
  // A browser also rejects play() on a failed video, which expo-video's web player leaves unhandled.
  await page.addInitScript(() =>
    addEventListener('unhandledrejection', (event) => {
      if (event.reason?.name === 'NotSupportedError') event.preventDefault();
    }),
  );
}
