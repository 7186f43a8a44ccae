import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { useLeaderboardQuery } from '@/data/publications';

export function TopScoreBadge({ clipId }: { clipId: string }): ReactElement | null {
  const { t } = useTranslation('community');
  const topEntry = useLeaderboardQuery({ clipId }).data?.items.at(0);
  return topEntry ? (
    <Badge icon="trophy" label={t('rankings.topScore', { score: topEntry.value })} />
  ) : null;
}
