import type { ClipKind, ClipSummary } from '@cuebird/domain/clips/clip';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardCarousel } from '@/components/clips/CardCarousel';
import { ClipCard } from '@/components/clips/ClipCard';

interface Props {
  kind: ClipKind | 'liked';
  clips: ClipSummary[];
}

export function ClipRow({ kind, clips }: Props): ReactElement {
  const { t } = useTranslation('discovery');
  const navigation = useNavigation();

  function openFullList(): void {
    if (kind === 'liked') navigation.navigate('LikedClips');
    else navigation.navigate('Browse', { kind });
  }

  return (
    <CardCarousel
      title={t(kind === 'liked' ? 'liked.title' : `kinds.${kind}`)}
      onSeeAll={openFullList}
    >
      {clips.map((clip) => (
        <ClipCard
          key={clip.id}
          clip={clip}
          onPress={() => navigation.navigate('ClipDetail', { clipId: clip.id })}
        />
      ))}
    </CardCarousel>
  );
}
