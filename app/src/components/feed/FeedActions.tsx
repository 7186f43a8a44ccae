import type { ClipSummary } from '@cuebird/domain/clips/clip';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useClipLike } from '@/data/discovery';
import { useFormat } from '@/i18n/useFormat';

import { FeedAction } from './FeedAction';

interface Props {
  clip: ClipSummary;
  onAddWord(): void;
}

export function FeedActions({ clip, onAddWord }: Props): ReactElement {
  const { t } = useTranslation('discovery');
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  const { isLiked, likeCount, toggleLike } = useClipLike(clip.id);
  return (
    <Row gap="lg" align="flex-start">
      <Button
        fill
        variant="onMedia"
        label={t(clip.isLocked ? 'feed.unlock' : 'feed.dub')}
        icon={clip.isLocked ? 'lock-open' : 'mic'}
        onPress={() =>
          navigation.navigate(clip.isLocked ? 'Paywall' : 'Studio', { clipId: clip.id })
        }
      />
      <FeedAction
        label={t('feed.addWord')}
        caption={t('feed.addWord')}
        icon="bookmark"
        onPress={onAddWord}
      />
      <FeedAction
        label={t(isLiked ? 'unlike' : 'like')}
        caption={likeCount > 0 ? formatNumber(likeCount) : t('like')}
        icon={isLiked ? 'heart' : 'heart-outline'}
        iconColor={isLiked ? 'weak' : 'text'}
        onPress={toggleLike}
      />
    </Row>
  );
}
