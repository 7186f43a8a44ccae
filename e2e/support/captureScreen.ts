import path from 'node:path';

import type { Page } from '@playwright/test';

import { VIEWPORTS } from './browserOptions';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../.cache/screenshots');
const LAYOUT_DELAY_MS = 350;
/** Imitates a phone's text size setting: it scales each outermost Text, but no icon. */
const LARGE_TEXT_STYLE = '[dir="auto"]:not([style*="ionicons"], input, textarea) { zoom: 1.3 }';

interface Variant {
  viewport: keyof typeof VIEWPORTS;
  colorScheme: 'light' | 'dark';
  language: 'en' | 'zh';
}

const DEFAULT_VARIANT: Variant = { viewport: 'phone', colorScheme: 'light', language: 'en' };

/** Each viewport, colour scheme and language at least once. */
const SAMPLE_VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { viewport: 'small-phone', colorScheme: 'dark', language: 'zh' },
  { viewport: 'tablet-portrait', colorScheme: 'dark', language: 'en' },
  { viewport: 'tablet-landscape', colorScheme: 'light', language: 'en' },
];

const ALL_VARIANTS = SAMPLE_VARIANTS.flatMap(({ viewport }) =>
  (['light', 'dark'] as const).flatMap((colorScheme) =>
    (['en', 'zh'] as const).map((language) => ({ viewport, colorScheme, language })),
  ),
);

async function applyVariant(page: Page, { viewport, colorScheme, language }: Variant) {
  await page.setViewportSize(VIEWPORTS[viewport]);
  await page.emulateMedia({ colorScheme });
  await page.evaluate(
    (languageTag) => {
      Object.defineProperty(navigator, 'languages', { value: [languageTag], configurable: true });
      dispatchEvent(new Event('languagechange'));
    },
    language === 'zh' ? 'zh-CN' : 'en-US',
  );
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/**
 * Saves the current state of the app in every variant, or in four when SCREENSHOTS=sample, and once
 * with large text.
 */
export async function captureScreen(page: Page, name: string) {
  const initialViewport = page.viewportSize() ?? VIEWPORTS.phone;
  for (const variant of process.env.SCREENSHOTS === 'sample' ? SAMPLE_VARIANTS : ALL_VARIANTS) {
    await applyVariant(page, variant);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.${Object.values(variant).join('.')}.png`),
    });
  }
  await applyVariant(page, DEFAULT_VARIANT);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${name}.large-text.png`),
    style: LARGE_TEXT_STYLE,
  });
  await page.setViewportSize(initialViewport);
}
