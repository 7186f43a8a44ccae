import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

/** Takes back an invitation that nobody has answered. */
export function WithdrawButton({
  isLoading,
  onWithdraw,
}: {
  isLoading: boolean;
  onWithdraw(): void;
}): ReactElement {
  const { t } = useTranslation('community');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        fill
        label={t('withdraw')}
        variant="soft"
        isLoading={isLoading}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('withdrawTitle')}
        message={t('withdrawMessage')}
        confirmLabel={t('withdraw')}
        onConfirm={() => {
          setIsConfirming(false);
          onWithdraw();
        }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
