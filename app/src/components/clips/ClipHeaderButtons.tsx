import type { ClipSummary } from '@cuebird/domain/clips/clip';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/moderation/ReportSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useClipLike } from '@/data/discovery';
import { useProfile } from '@/data/profile';

/** Like, and Report on another learner's upload. */
export function ClipHeaderButtons({ clip }: { clip: ClipSummary }): ReactElement {
  const { t } = useTranslation('discovery');
  const profile = useProfile();
  const { isLiked, toggleLike } = useClipLike(clip.id);
  const [isReporting, setIsReporting] = useState(false);
  return (
    <>
      {clip.ownerId !== null && clip.ownerId !== profile.id && (
        <IconButton
          label={t('clip.report')}
          icon="flag-outline"
          onPress={() => setIsReporting(true)}
        />
      )}
      <IconButton
        label={t(isLiked ? 'unlike' : 'like')}
        icon={isLiked ? 'heart' : 'heart-outline'}
        color={isLiked ? 'weak' : 'text'}
        onPress={toggleLike}
      />
      <ReportSheet
        target={{ kind: 'clip', id: clip.id }}
        isVisible={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}
