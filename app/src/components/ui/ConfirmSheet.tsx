import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  isLoading,
  onConfirm,
  ...sheetProps
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <Text color="muted">{message}</Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('cancel')} variant="soft" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
