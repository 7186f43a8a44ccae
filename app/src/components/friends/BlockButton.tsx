import type { LearnerSummary } from '@cuebird/domain/community/learners';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useBlockMutation } from '@/data/friends';

export function BlockButton({ learner }: { learner: LearnerSummary }): ReactElement {
  const { t } = useTranslation('community');
  const block = useBlockMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        label={t('friends.block')}
        icon="ban-outline"
        color="muted"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('friends.blockTitle', { name: learner.displayName })}
        message={t('friends.blockMessage')}
        confirmLabel={t('friends.block')}
        isLoading={block.isPending}
        onConfirm={() =>
          block.mutate(
            { params: { id: learner.id }, body: { isBlocked: true } },
            { onSettled: () => setIsConfirming(false) },
          )
        }
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
