import type { InvitationAnswer } from '@cuebird/domain/community/invitations';
import type { JointDub } from '@cuebird/domain/community/jointDubs';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InvitationAnswerButtons } from '@/components/community/InvitationAnswerButtons';
import { PublishButton } from '@/components/community/PublishButton';
import { useFindSceneAction } from '@/components/community/useFindSceneAction';
import { WithdrawButton } from '@/components/community/WithdrawButton';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useAnswerJointDubMutation } from '@/data/invitations';
import { useProfile } from '@/data/profile';
import { usePublicationQuery } from '@/data/publications';

import { getJointDubSides, getJointDubStatus } from './jointDubStatus';

export function JointDubActions({ jointDub }: { jointDub: JointDub }): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const viewerId = useProfile().id;
  const answering = useAnswerJointDubMutation();
  const findSceneAction = useFindSceneAction();
  const { clip, workId, mixUrl } = jointDub;
  const publication = usePublicationQuery(workId ?? '', mixUrl !== null).data;

  function sendAnswer(answer: InvitationAnswer): void {
    answering.mutate({ params: { id: jointDub.id }, body: { answer } });
  }

  if (getJointDubStatus(jointDub, viewerId) === 'invited') {
    return (
      <InvitationAnswerButtons
        clip={clip}
        canDecline
        isLoading={answering.isPending}
        onAnswer={sendAnswer}
      />
    );
  }
  if (!workId) return <Button {...findSceneAction} />;
  return (
    <Row gap="sm" align="stretch">
      {jointDub.state === 'pending' && (
        <WithdrawButton isLoading={answering.isPending} onWithdraw={() => sendAnswer('cancel')} />
      )}
      {getJointDubSides(jointDub, viewerId).own.overall === null ? (
        <Button
          fill
          label={t('jointDubs.record')}
          icon="mic"
          onPress={() => navigation.navigate('Studio', { clipId: clip.id, workId })}
        />
      ) : (
        <Button
          fill
          label={t('seeReport')}
          variant="soft"
          onPress={() => navigation.navigate('Report', { workId })}
        />
      )}
      {mixUrl !== null && <PublishButton workId={workId} publication={publication} />}
    </Row>
  );
}
