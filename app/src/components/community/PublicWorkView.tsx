import type { PublicWork } from '@cuebird/domain/community/publications';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClipCover } from '@/components/clips/ClipCover';
import { ClipLeaderboard } from '@/components/rankings/ClipLeaderboard';
import { ScoreRing } from '@/components/scoring/ScoreRing';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { MixPlayer } from '@/components/works/MixPlayer';
import { useProfile } from '@/data/profile';
import { usePublicWorkQuery } from '@/data/publications';
import { useFormat } from '@/i18n/useFormat';

import { ReportContentButton } from './ReportContentButton';
import { SceneCard } from './SceneCard';
import { useOpenCommunityItem } from './useOpenCommunityItem';
import { WorkLikeButton } from './WorkLikeButton';

function WorkDetail({ work }: { work: PublicWork }): ReactElement {
  const { t } = useTranslation('community');
  const { formatTimeAgo, selectTranslation } = useFormat();
  const navigation = useNavigation();
  const openItem = useOpenCommunityItem();
  return (
    <>
      {work.mixUrl ? (
        <MixPlayer mixUrl={work.mixUrl} clip={work.clip} />
      ) : (
        <ClipCover clip={work.clip} />
      )}
      {work.clip.isLocked && !work.mixUrl && (
        <Notice
          tint="amber"
          icon="lock-closed"
          message={t('lockedClip')}
          action={{ label: t('unlock'), onPress: () => navigation.navigate('Paywall') }}
        />
      )}
      <Row gap="sm">
        <Column fill>
          <Text role="heading" variant="section">
            {work.clip.title}
          </Text>
          <Text variant="caption" color="muted">
            {compact([
              selectTranslation(work.clip.titleTranslations),
              work.clip.level,
              formatTimeAgo(work.publishedAt),
            ]).join(' · ')}
          </Text>
        </Column>
        <WorkLikeButton work={work} />
      </Row>
      <ListCard>
        {work.performers.map(({ id, avatarId, displayName, speaker, overall }) => (
          <ListRow
            key={id}
            leading={<Avatar avatarId={avatarId} size={44} />}
            title={displayName}
            subtitle={speaker ? t('asRole', { speaker }) : t('allRoles')}
            trailing={<ScoreRing score={overall} />}
            onPress={() => openItem({ kind: 'learner', id })}
          />
        ))}
      </ListCard>
      <ClipLeaderboard clipId={work.clip.id} />
      <SceneCard clip={work.clip} />
    </>
  );
}

export function PublicWorkView({ workId }: { workId: string }): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const profile = useProfile();
  const query = usePublicWorkQuery(workId);
  const work = query.data;
  const isOwnWork = work?.performers.some(({ id }) => id === profile.id);
  return (
    <Screen
      title={t('works.title')}
      onRefresh={query.refetch}
      headerRight={
        work && !isOwnWork && <ReportContentButton target={{ kind: 'work', id: work.id }} />
      }
      footer={
        work && (
          <Button
            label={t('works.dubThisToo')}
            icon="mic"
            onPress={() => navigation.navigate('ClipDetail', { clipId: work.clip.id })}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<SkeletonList heights={[200, 48, 64]} />}>
        {(loadedWork) => <WorkDetail work={loadedWork} />}
      </QueryView>
    </Screen>
  );
}
