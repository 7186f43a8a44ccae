import type { ClipSummary } from '@cuebird/domain/clips/clip';
import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClipPages } from '@/data/discovery';

import { CardCarousel } from './CardCarousel';
import { ClipCard } from './ClipCard';

const MAX_CLIP_COUNT = 8;

/** Other clips of the same kind, those of the same series first. */
export function RelatedClips({ clip }: { clip: ClipSummary }): ReactElement | null {
  const { t } = useTranslation('discovery');
  const navigation = useNavigation();
  const { data: clips = [] } = useClipPages({ lang: clip.lang, kind: clip.kind });
  const otherClips = clips.filter(({ id }) => id !== clip.id);
  const relatedClips = sortBy(otherClips, [({ series }) => series?.id !== clip.series?.id]);
  if (relatedClips.length === 0) return null;
  return (
    <CardCarousel
      title={t('clip.related')}
      onSeeAll={() => navigation.navigate('Browse', { kind: clip.kind })}
    >
      {relatedClips.slice(0, MAX_CLIP_COUNT).map((relatedClip) => (
        <ClipCard
          key={relatedClip.id}
          clip={relatedClip}
          onPress={() => navigation.navigate('ClipDetail', { clipId: relatedClip.id })}
        />
      ))}
    </CardCarousel>
  );
}
