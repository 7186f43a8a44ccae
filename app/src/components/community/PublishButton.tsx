import type { Publication } from '@cuebird/domain/community/publications';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { usePublicationMutation } from '@/data/publications';
import { showToast } from '@/services/toasts';

interface Props {
  workId: string;
  /** Undefined while it loads. */
  publication: Publication | undefined;
  variant?: ButtonVariant;
}

export function PublishButton({ workId, publication, variant }: Props): ReactElement {
  const { t } = useTranslation('community');
  const mutation = usePublicationMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function setPublished(isPublished: boolean): void {
    setIsConfirming(false);
    mutation.mutate(
      { params: { id: workId }, body: { isPublished } },
      { onSuccess: ({ state }) => showToast({ message: t(`publishing.${state}`) }) },
    );
  }

  if (publication?.state === 'published' || publication?.state === 'awaitingPartner') {
    return (
      <Button
        fill
        label={t('publishing.unpublish')}
        variant="soft"
        isLoading={mutation.isPending}
        onPress={() => setPublished(false)}
      />
    );
  }
  return (
    <>
      <Button
        fill
        label={t('publishing.publish')}
        variant={variant}
        isDisabled={publication?.state !== 'private'}
        isLoading={mutation.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive={false}
        title={t('publishing.confirmTitle')}
        message={t('publishing.confirmMessage')}
        confirmLabel={t('publishing.confirm')}
        onConfirm={() => setPublished(true)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
