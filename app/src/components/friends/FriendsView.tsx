import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ColumnPair } from '@/components/ui/ColumnPair';
import { ListCard } from '@/components/ui/ListCard';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useFriendsQuery } from '@/data/friends';
import { useLayout } from '@/hooks/useLayout';

import { AddFriendForm } from './AddFriendForm';
import { FriendCodeCard } from './FriendCodeCard';
import { FriendRow } from './FriendRow';
import { NoFriendsView } from './NoFriendsView';

const LISTED_RELATIONS = ['requestReceived', 'friend', 'requestSent', 'blocked'] as const;

export function FriendsView({ linkedCode = '' }: { linkedCode?: string }): ReactElement {
  const { t } = useTranslation('community');
  const { isTablet } = useLayout();
  const query = useFriendsQuery();
  return (
    <Screen title={t('friends.title')} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<SkeletonList heights={[96, 104, 130]} />}>
        {({ friendCode, learners }) => (
          <>
            <ColumnPair isSideBySide={isTablet}>
              <FriendCodeCard friendCode={friendCode} />
              <AddFriendForm key={linkedCode} initialCode={linkedCode} />
            </ColumnPair>
            {learners.length === 0 && <NoFriendsView />}
            {LISTED_RELATIONS.filter((relation) =>
              learners.some((learner) => learner.relation === relation),
            ).map((relation) => (
              <Fragment key={relation}>
                <SectionHeader title={t(`friends.relations.${relation}`)} />
                <ListCard>
                  {learners
                    .filter((learner) => learner.relation === relation)
                    .map((learner) => (
                      <FriendRow key={learner.id} learner={learner} />
                    ))}
                </ListCard>
              </Fragment>
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
