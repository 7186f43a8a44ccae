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
