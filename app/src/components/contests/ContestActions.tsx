import type { Contest } from '@cuebird/domain/community/contests';
import type { InvitationAnswer } from '@cuebird/domain/community/invitations';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InvitationAnswerButtons } from '@/components/community/InvitationAnswerButtons';
import { useFindSceneAction } from '@/components/community/useFindSceneAction';
import { WithdrawButton } from '@/components/community/WithdrawButton';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useAnswerContestMutation } from '@/data/invitations';
import { useProfile } from '@/data/profile';

import { getContestSides, getContestStatus } from './contestStatus';
import { useStartContest } from './useStartContest';

export function ContestActions({ contest }: { contest: Contest }): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const viewerId = useProfile().id;
  const answering = useAnswerContestMutation();
  const findSceneAction = useFindSceneAction();
  const { isStarting, startContest } = useStartContest(contest.clip.id);
  const status = getContestStatus(contest, viewerId);
  const { own, other } = getContestSides(contest, viewerId);
  const { workId } = contest;

  function sendAnswer(answer: InvitationAnswer): void {
    answering.mutate({ params: { id: contest.id }, body: { answer } });
  }

  if (status === 'open' || status === 'challenged') {
    return (
      <InvitationAnswerButtons
        clip={contest.clip}
        canDecline={status === 'challenged'}
        isLoading={answering.isPending}
        onAnswer={sendAnswer}
      />
    );
  }
  // The viewer has deleted their entry.
  if (contest.state === 'active' && workId === null) return <Button {...findSceneAction} />;

  const isDecided = status !== 'yourTurn' && status !== 'waiting';
  const rematchOpponentId = other && contest.canRematch ? other.id : null;
  const rematchLabel = t(contest.state === 'finished' ? 'contests.rematch' : 'contests.tryAgain');
  return (
    <Row gap="sm" align="stretch">
      {contest.state === 'invited' && (
        <WithdrawButton isLoading={answering.isPending} onWithdraw={() => sendAnswer('cancel')} />
      )}
      {workId && own?.hasSubmitted && (
        <Button
          fill
          label={t('seeReport')}
          variant="soft"
          onPress={() => navigation.navigate('Report', { workId })}
        />
      )}
      {workId && status === 'yourTurn' && (
        <Button
          fill
          label={t('contests.record')}
          icon="mic"
          onPress={() => navigation.navigate('Studio', { clipId: contest.clip.id, workId })}
        />
      )}
      {isDecided && (
        <Button
          fill
          label={rematchOpponentId ? rematchLabel : t('contests.challengeAnyone')}
          icon={rematchOpponentId ? 'flash' : undefined}
          isLoading={isStarting}
          onPress={() => startContest(rematchOpponentId)}
        />
      )}
    </Row>
  );
}
