import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { useAccount } from '@/hooks/useAccount';
import type { Recorder } from '@/hooks/useTakeRecorder';
import { showErrorToast } from '@/services/toasts';

export function MicrophoneSheet({ recorder }: { recorder: Recorder }): ReactElement {
  const { t } = useTranslation('studio');
  const { services } = useAccount();
  return (
    <Sheet
      isVisible={recorder.isPermissionPromptVisible}
      onClose={recorder.dismissPermissionPrompt}
    >
      <EmptyState title={t('microphone.title')} message={t('microphone.message')} />
      <Button
        label={t('microphone.openSettings')}
        onPress={() => services.openSystemSettings().catch(showErrorToast)}
      />
      <Button
        label={t('microphone.justListen')}
        variant="soft"
        onPress={recorder.dismissPermissionPrompt}
      />
    </Sheet>
  );
}
