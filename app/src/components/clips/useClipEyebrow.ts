import type { ClipSummary } from '@cuebird/domain/clips/clip';
import { useTranslation } from 'react-i18next';

/** Returns the label above a clip's title: its series and episode, or its kind. */
export function useClipEyebrow({ series, kind }: ClipSummary): string {
  const { t } = useTranslation('discovery');
  if (!series) return t(`kind.${kind}`);
  return `${series.title} · ${t('episode', { number: series.episodeNumber })}`;
}
