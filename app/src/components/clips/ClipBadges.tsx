import type { ClipSummary } from '@cuebird/domain/clips/clip';
import { getScoreGrade } from '@cuebird/domain/scoring/scoreRules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TopScoreBadge } from '@/components/rankings/TopScoreBadge';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { useProfile } from '@/data/profile';
import { useFormat } from '@/i18n/useFormat';

export function ClipBadges({ clip }: { clip: ClipSummary }): ReactElement {
  const { t } = useTranslation('discovery');
  const { formatDurationMs } = useFormat();
  const isOwnClip = clip.ownerId === useProfile().id;
  return (
    <Row wrap gap="sm">
      <Badge label={clip.level} />
      <Badge label={t('lineCount', { count: clip.lineCount })} />
      <Badge label={formatDurationMs(clip.durationSec * 1000)} />
      {clip.status === 'approved' && <TopScoreBadge clipId={clip.id} />}
      {clip.bestScore !== null && (
        <Badge
          label={t('bestScore', { score: clip.bestScore })}
          icon="checkmark-circle"
          tint={getScoreGrade(clip.bestScore)}
        />
      )}
      {clip.ownerId !== null && (
        <Badge
          label={t(isOwnClip ? 'clip.uploadedByYou' : 'clip.uploadedByLearner')}
          icon="cloud-upload-outline"
        />
      )}
      {clip.status !== 'approved' && (
        <Badge label={t('clip.private')} icon="eye-off" tint="amber" />
      )}
    </Row>
  );
}
