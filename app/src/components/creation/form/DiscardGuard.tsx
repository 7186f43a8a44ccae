import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

interface Props {
  isActive: boolean;
  /** When set, going back calls it and stays on the screen. */
  onStepBack?(): void;
}

/** Asks before the screen is left, by its button, a swipe or Android's Back. */
export function DiscardGuard({ isActive, onStepBack }: Props): ReactElement {
  const { t } = useTranslation('uploads');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => {
    if (onStepBack) onStepBack();
    else setBlockedAction(data.action);
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.action')}
      cancelLabel={t('discard.keepEditing')}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
