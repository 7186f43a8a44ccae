import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useProfile } from '@/data/profile';
import { useAccount, useAccountStore } from '@/hooks/useAccount';
import { signOut } from '@/services/session';
import { uploadTransfersStore } from '@/storage/uploadTransfers';

export function SignOutSheet(props: { isVisible: boolean; onClose(): void }): ReactElement {
  const { t } = useTranslation('me');
  const account = useAccount();
  const { recipient } = useProfile();
  const eventCount = useStore(account.outbox.store, (state) => state.events.length);
  const uploadCount = useAccountStore(uploadTransfersStore, (state) => state.transfers.length);
  const unsentCount = eventCount + uploadCount;
  const texts =
    unsentCount > 0
      ? {
          title: t('signOut.unsentTitle'),
          message: t('signOut.unsentMessage', { count: unsentCount }),
          confirmLabel: t('signOut.anyway'),
        }
      : {
          title: t('signOut.title'),
          message: t('signOut.message', { recipient }),
          confirmLabel: t('signOut.action'),
        };
  return (
    <ConfirmSheet
      {...props}
      {...texts}
      isDestructive={unsentCount > 0}
      onConfirm={() => void signOut(account)}
    />
  );
}
