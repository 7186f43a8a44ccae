import type { Page } from '@playwright/test';

/**
 * Headless Chromium has no voices. This adds a silent one that takes durationMs to say a text, and
 * writes that text to the body's data-spoken-text attribute.
 */
export function installDeviceVoice(page: Page, durationMs = 200) {
  return page.addInitScript((speechDurationMs) => {
    const voices = ['en-US', 'en-GB', 'ja-JP', 'zh-CN'].map((lang) => ({
      lang,
      name: lang,
      voiceURI: lang,
    }));
    Object.defineProperty(window, 'SpeechSynthesisUtterance', { value: class {} });
    Object.defineProperty(window, 'speechSynthesis', {
      value: {
        getVoices: () => voices,
        cancel: () => undefined,
        speak(utterance: { text: string; onend(): void }) {
          document.body.dataset.spokenText = utterance.text;
          setTimeout(() => utterance.onend(), speechDurationMs);
        },
      },
    });
  }, durationMs);
}
