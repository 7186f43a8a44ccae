import type { SeriesSummary } from '@cuebird/domain/discovery/series';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardCarousel } from '@/components/clips/CardCarousel';
import { ClipCard } from '@/components/clips/ClipCard';

export function SeriesRow({ seriesList }: { seriesList: SeriesSummary[] }): ReactElement {
  const { t } = useTranslation('discovery');
  const navigation = useNavigation();

  function describeProgress(series: SeriesSummary): string {
    const { episodeCount, dubbedEpisodeCount, nextEpisode } = series;
    if (dubbedEpisodeCount === 0) return t('series.episodeCount', { count: episodeCount });
    if (dubbedEpisodeCount === episodeCount) return t('series.completed');
    return t('series.position', { number: nextEpisode.series?.episodeNumber, total: episodeCount });
  }

  return (
    <CardCarousel
      title={t('kinds.series')}
      onSeeAll={() => navigation.navigate('Browse', { kind: 'series' })}
    >
      {seriesList.map((series) => (
        <ClipCard
          key={series.id}
          clip={{
            ...series.nextEpisode,
            title: series.title,
            titleTranslations: series.titleTranslations ?? {},
          }}
          detail={describeProgress(series)}
          onPress={() => navigation.navigate('Series', { seriesId: series.id })}
        />
      ))}
    </CardCarousel>
  );
}
