import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useAccount } from '@/hooks/useAccount';
import { showToast } from '@/services/toasts';
import { shareMix } from '@/services/works/workFiles';

export function ShareMixButton({ mixUrl }: { mixUrl: string }): ReactElement {
  const { t } = useTranslation('report');
  const account = useAccount();
  const sharing = useMutation({
    mutationFn: () => shareMix(account, mixUrl),
    onError: () => showToast({ message: t('mix.shareFailed') }),
  });
  return (
    <IconButton
      label={t('mix.share')}
      icon="share-outline"
      isDisabled={sharing.isPending}
      onPress={sharing.mutate}
    />
  );
}
