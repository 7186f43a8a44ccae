import type { RelatedLearner } from '@cuebird/domain/community/learners';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useAcceptFriendMutation, useBlockMutation, useRemoveFriendMutation } from '@/data/friends';

interface Props {
  learner: RelatedLearner;
  /** The variant of the secondary buttons. */
  variant?: ButtonVariant;
}

/** The next steps in the relation with another learner. */
export function RelationButtons({
  learner: { id, relation, displayName },
  variant = 'soft',
}: Props): ReactElement {
  const { t } = useTranslation('community');
  const acceptance = useAcceptFriendMutation();
  const removal = useRemoveFriendMutation();
  const block = useBlockMutation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  function removeFriendship(): void {
    setIsConfirmingRemoval(false);
    removal.mutate({ params: { id } });
  }

  return (
    <Row gap="xs">
      {relation === 'requestReceived' && (
        <>
          <IconButton label={t('decline')} icon="close" color="muted" onPress={removeFriendship} />
          <Button
            label={t('accept')}
            size="small"
            isLoading={acceptance.isPending}
            onPress={() => acceptance.mutate({ params: { id } })}
          />
        </>
      )}
      {relation === 'requestSent' && (
        <Button
          label={t('withdraw')}
          variant={variant}
          size="small"
          isLoading={removal.isPending}
          onPress={removeFriendship}
        />
      )}
      {relation === 'friend' && (
        <Button
          label={t('friends.remove')}
          variant={variant}
          size="small"
          isLoading={removal.isPending}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      {relation === 'blocked' && (
        <Button
          label={t('friends.unblock')}
          variant={variant}
          size="small"
          isLoading={block.isPending}
          onPress={() => block.mutate({ params: { id }, body: { isBlocked: false } })}
        />
      )}
      <ConfirmSheet
        isVisible={isConfirmingRemoval}
        title={t('friends.removeTitle', { name: displayName })}
        message={t('friends.removeMessage')}
        confirmLabel={t('friends.remove')}
        onConfirm={removeFriendship}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </Row>
  );
}
