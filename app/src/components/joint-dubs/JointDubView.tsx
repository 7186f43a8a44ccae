import type { CastMember, JointDub } from '@cuebird/domain/community/jointDubs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PairCard, type PairSide } from '@/components/community/PairCard';
import { ReportContentButton } from '@/components/community/ReportContentButton';
import { SceneCard } from '@/components/community/SceneCard';
import { useTimeLeft } from '@/components/community/useTimeLeft';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { MixPlayer } from '@/components/works/MixPlayer';
import { useMarkInvitationRead } from '@/data/inbox';
import { useJointDubQuery } from '@/data/invitations';
import { useProfile } from '@/data/profile';
import { usePublicationQuery } from '@/data/publications';

import { JointDubActions } from './JointDubActions';
import { getJointDubSides, getJointDubStatus } from './jointDubStatus';

function JointDubDetail({ jointDub }: { jointDub: JointDub }): ReactElement {
  const { t } = useTranslation('community');
  const viewerId = useProfile().id;
  const timeLeft = useTimeLeft(jointDub.expiresAt);
  const { own, other } = getJointDubSides(jointDub, viewerId);
  const publication = usePublicationQuery(jointDub.workId ?? '', jointDub.mixUrl !== null).data;

  function createSide(member: CastMember): PairSide {
    return {
      learner: member,
      caption: t('asRole', { speaker: member.speaker }),
      score: member.overall,
    };
  }

  return (
    <>
      {jointDub.mixUrl !== null && <MixPlayer mixUrl={jointDub.mixUrl} clip={jointDub.clip} />}
      {publication?.state === 'awaitingPartner' && (
        <Notice tint="amber" icon="hourglass" message={t('publishing.awaitingPartner')} />
      )}
      <PairCard
        title={t(`jointDubs.statuses.${getJointDubStatus(jointDub, viewerId)}`)}
        subtitle={
          jointDub.state === 'pending'
            ? t('jointDubs.expiresIn', { timeLeft })
            : jointDub.clip.title
        }
        separator="&"
        sides={[createSide(own), createSide(other)]}
      />
      {jointDub.mixUrl === null && (
        <Notice tint="teal" icon="people" message={t('jointDubs.rules')} />
      )}
      <SceneCard clip={jointDub.clip} ownSpeaker={own.speaker} />
    </>
  );
}

export function JointDubView({ jointDubId }: { jointDubId: string }): ReactElement {
  const { t } = useTranslation('community');
  const query = useJointDubQuery(jointDubId);
  useMarkInvitationRead(jointDubId);
  const reportableWorkId = query.data?.mixUrl ? query.data.partnerWorkId : null;
  return (
    <Screen
      title={t('jointDubs.title')}
      headerRight={
        reportableWorkId !== null && (
          <ReportContentButton target={{ kind: 'work', id: reportableWorkId }} />
        )
      }
      footer={query.data && <JointDubActions jointDub={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<SkeletonList heights={[230, 80]} />}>
        {(jointDub) => <JointDubDetail jointDub={jointDub} />}
      </QueryView>
    </Screen>
  );
}
