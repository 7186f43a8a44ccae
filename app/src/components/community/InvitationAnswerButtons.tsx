import type { ClipSummary } from '@cuebird/domain/clips/clip';
import type { InvitationAnswer } from '@cuebird/domain/community/invitations';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';

interface Props {
  clip: ClipSummary;
  canDecline: boolean;
  isLoading: boolean;
  onAnswer(answer: InvitationAnswer): void;
}

/** Accept and Decline. A locked clip leads to the paywall first. */
export function InvitationAnswerButtons({
  clip,
  canDecline,
  isLoading,
  onAnswer,
}: Props): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  return (
    <>
      {clip.isLocked && <Notice tint="amber" icon="lock-closed" message={t('lockedClip')} />}
      <Row gap="sm" align="stretch">
        {canDecline && (
          <Button
            fill
            label={t('decline')}
            variant="soft"
            isDisabled={isLoading}
            onPress={() => onAnswer('decline')}
          />
        )}
        {clip.isLocked ? (
          <Button fill label={t('unlock')} onPress={() => navigation.navigate('Paywall')} />
        ) : (
          <Button
            fill
            label={t('accept')}
            isLoading={isLoading}
            onPress={() => onAnswer('accept')}
          />
        )}
      </Row>
    </>
  );
}
