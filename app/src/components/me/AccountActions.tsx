import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';

export function AccountActions(): ReactElement {
  const { t } = useTranslation('me');
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ListCard>
        <ListRow
          title={t('signOut.action')}
          icon="log-out"
          tint="neutral"
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          title={t('deleteAccount.action')}
          titleColor="weak"
          icon="trash"
          tint="weak"
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </ListCard>
      <SignOutSheet isVisible={openSheet === 'signOut'} onClose={closeSheet} />
      <DeleteAccountSheet isVisible={openSheet === 'deleteAccount'} onClose={closeSheet} />
    </>
  );
}
