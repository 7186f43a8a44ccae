import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useLeaderboardQuery } from '@/data/publications';

import { LeaderboardRow } from './LeaderboardRow';

const SHOWN_RANK_COUNT = 5;

/** The best published scores on a clip, and the learner's own. */
export function ClipLeaderboard({ clipId }: { clipId: string }): ReactElement | null {
  const { t } = useTranslation('community');
  const leaderboard = useLeaderboardQuery({ clipId }).data;
  if (!leaderboard) return null;
  const { items, ownEntry } = leaderboard;
  return (
    <ListCard>
      <ListRow
        icon="trophy"
        tint="amber"
        title={t('rankings.clipTitle')}
        subtitle={items.length === 0 ? t('rankings.clipEmpty') : undefined}
      />
      {items
        .filter(({ rank }) => rank <= SHOWN_RANK_COUNT)
        .map((entry) => (
          <LeaderboardRow key={entry.learner.id} entry={entry} />
        ))}
      {ownEntry && ownEntry.rank > SHOWN_RANK_COUNT && <LeaderboardRow entry={ownEntry} />}
    </ListCard>
  );
}
