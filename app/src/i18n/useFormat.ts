import type { InterfaceLanguage, LocalizedText, Translations } from '@cuebird/domain/languages';
import { getLocalDate, type LocalDate } from '@cuebird/domain/localDate';
import formatDuration from 'format-duration';
import prettyBytes from 'pretty-bytes';
import { useTranslation } from 'react-i18next';

import { i18n } from './i18n';

const LOCALES = { en: 'en-US', zh: 'zh-CN' };
const SHORT_DATE: Intl.DateTimeFormatOptions = { month: 'short', day: 'numeric' };

export interface Format {
  language: InterfaceLanguage;
  formatNumber(value: number): string;
  formatBytes(byteCount: number): string;
  /** For example 0:32. */
  formatDurationMs(durationMs: number): string;
  /** options defaults to a short month and the day. */
  formatDate(localDate: LocalDate, options?: Intl.DateTimeFormatOptions): string;
  /** Minutes or hours ago within a day, and the date after that. */
  formatTimeAgo(isoInstant: string): string;
  selectText(text: LocalizedText): string;
  /** Undefined when the material is in the interface language. */
  selectTranslation(translations: Translations): string | undefined;
}

function createFormat(language: InterfaceLanguage): Format {
  const numberFormat = new Intl.NumberFormat(LOCALES[language]);
  const t = i18n.getFixedT(language);

  function formatDate(localDate: LocalDate, options = SHORT_DATE): string {
    return new Date(localDate).toLocaleDateString(LOCALES[language], {
      ...options,
      timeZone: 'UTC',
    });
  }

  return {
    language,
    formatNumber: (value) => numberFormat.format(value),
    formatBytes: (byteCount) => prettyBytes(byteCount, { nonBreakingSpace: true }),
    formatDurationMs: (durationMs) => formatDuration(durationMs),
    formatDate,
    formatTimeAgo(isoInstant) {
      const minuteCount = Math.floor((Date.now() - Date.parse(isoInstant)) / 60_000);
      if (minuteCount < 1) return t('time.justNow');
      if (minuteCount < 60) return t('time.minutesAgo', { count: minuteCount });
      if (minuteCount < 24 * 60) return t('time.hoursAgo', { count: Math.floor(minuteCount / 60) });
      const date = new Date(isoInstant);
      const year = date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
      return formatDate(getLocalDate(date), { ...SHORT_DATE, year });
    },
    selectText: (text) => text[language],
    selectTranslation: (translations) => translations[language],
  };
}

const FORMATS = { en: createFormat('en'), zh: createFormat('zh') };

/** Returns the formatters of the interface language. */
export function useFormat(): Format {
  return useTranslation().i18n.language === 'zh' ? FORMATS.zh : FORMATS.en;
}
