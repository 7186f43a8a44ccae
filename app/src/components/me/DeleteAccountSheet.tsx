import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { APP_STORE } from '@/components/membership/appStore';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { deleteAccount } from '@/services/session';
import { showErrorToast, showToast } from '@/services/toasts';

export function DeleteAccountSheet(props: { isVisible: boolean; onClose(): void }): ReactElement {
  const { t } = useTranslation(['me', 'common']);
  const account = useAccount();
  const deletion = useMutation({
    mutationFn: () => deleteAccount(account),
    onSuccess: () => showToast({ message: t('deleteAccount.done') }),
    onError: showErrorToast,
  });
  return (
    <Sheet {...props} title={t('deleteAccount.title')}>
      <Text color="muted">{t('deleteAccount.message')}</Text>
      <Notice
        tint="amber"
        icon="card"
        message={t('deleteAccount.subscription', { store: APP_STORE.name })}
      />
      <Button
        label={t('deleteAccount.confirm')}
        variant="danger"
        isLoading={deletion.isPending}
        onPress={deletion.mutate}
      />
      <Button label={t('common:cancel')} variant="soft" onPress={props.onClose} />
    </Sheet>
  );
}
