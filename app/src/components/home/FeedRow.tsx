import type { ClipSummary } from '@cuebird/domain/clips/clip';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardCarousel } from '@/components/clips/CardCarousel';
import { ClipCard } from '@/components/clips/ClipCard';

const COVER_ASPECT_RATIO = 4 / 5;

export function FeedRow({ clips }: { clips: ClipSummary[] }): ReactElement {
  const { t } = useTranslation('discovery');
  const navigation = useNavigation();
  return (
    <CardCarousel
      title={t('kinds.feed')}
      cardShape="portrait"
      onSeeAll={() => navigation.navigate('Feed')}
    >
      {clips.map((clip) => (
        <ClipCard
          key={clip.id}
          clip={clip}
          aspectRatio={COVER_ASPECT_RATIO}
          onPress={() => navigation.navigate('Feed', { clipId: clip.id })}
        />
      ))}
    </CardCarousel>
  );
}
