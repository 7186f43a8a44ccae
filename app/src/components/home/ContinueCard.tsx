import type { SeriesSummary } from '@cuebird/domain/discovery/series';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/data/profile';
import { useDrafts } from '@/data/works';

import { ProgressCard } from './ProgressCard';

/** Resumes the learner's latest draft or, without one, fallbackSeries. */
export function ContinueCard({
  fallbackSeries,
}: {
  fallbackSeries: SeriesSummary | undefined;
}): ReactElement | null {
  const { t } = useTranslation('discovery');
  const navigation = useNavigation();
  const { learnLang } = useProfile();
  const draft = useDrafts().drafts.find(({ clip }) => clip.lang === learnLang);

  if (draft) {
    const { clip, speaker, recordedLineCount, roleLineCount } = draft;
    const captionParts = compact([
      speaker && t('home.asRole', { name: speaker }),
      t('home.draftProgress', { recordedCount: recordedLineCount, lineCount: roleLineCount }),
    ]);
    return (
      <ProgressCard
        clip={clip}
        eyebrow={t('home.continue')}
        caption={captionParts.join(' · ')}
        progress={recordedLineCount / roleLineCount}
        icon="mic"
        onPress={() => navigation.navigate('Studio', { clipId: clip.id, workId: draft.id })}
      />
    );
  }
  if (!fallbackSeries) return null;
  const { id, title, nextEpisode, dubbedEpisodeCount, episodeCount } = fallbackSeries;
  const counts = { dubbedCount: dubbedEpisodeCount, total: episodeCount };
  return (
    <ProgressCard
      clip={nextEpisode}
      eyebrow={t('home.upNext')}
      caption={`${title} · ${t('series.progress', counts)}`}
      progress={dubbedEpisodeCount / episodeCount}
      icon="play"
      onPress={() => navigation.navigate('Series', { seriesId: id })}
    />
  );
}
