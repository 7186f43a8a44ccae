import {
  CODE_RESEND_INTERVAL_SEC,
  VERIFICATION_CODE_LENGTH,
} from '@cuebird/domain/accounts/endpoints';
import { ApiRefusal } from '@cuebird/domain/api/responses';
import { clamp } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useRequestCodeMutation, useVerifyCodeMutation } from '@/data/signIn';
import { useNow } from '@/hooks/useNow';
import { describeError } from '@/i18n/describeError';
import type { AppServices } from '@/services/appServices';
import { showErrorToast, showToast } from '@/services/toasts';

import { CodeInput } from './CodeInput';
import { StepLayout } from './StepLayout';

interface Props {
  services: AppServices;
  recipient: string;
}

export function CodeEntryScreen({ services, recipient }: Props): ReactElement {
  const { t } = useTranslation('account');
  const requestCode = useRequestCodeMutation(services);
  const verifyCode = useVerifyCodeMutation(services, recipient);
  const [code, setCode] = useState('');
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const elapsedSec = Math.floor((useNow(500) - sentAtMs) / 1000);
  const resendWaitSec = clamp(CODE_RESEND_INTERVAL_SEC - elapsedSec, 0, CODE_RESEND_INTERVAL_SEC);

  function submitCode(completeCode: string): void {
    verifyCode.mutate(completeCode, {
      onError(error) {
        if (error instanceof ApiRefusal) setCode('');
      },
    });
  }

  function changeCode(newCode: string): void {
    if (verifyCode.isPending || newCode === code) return;
    setCode(newCode);
    verifyCode.reset();
    if (newCode.length === VERIFICATION_CODE_LENGTH) submitCode(newCode);
  }

  function resendCode(): void {
    requestCode.mutate(recipient, {
      onError: showErrorToast,
      onSuccess() {
        setSentAtMs(Date.now());
        verifyCode.reset();
        showToast({ message: t('code.resent') });
      },
    });
  }

  return (
    <Screen contentWidth="narrow">
      <StepLayout
        title={t('code.title')}
        subtitle={t('code.sentTo', { recipient })}
        pose={verifyCode.isError ? 'puzzled' : 'reading'}
      >
        <CodeInput code={code} isInvalid={verifyCode.isError} onChange={changeCode} />
        {verifyCode.isError && (
          <Notice tint="weak" icon="alert-circle" message={describeError(verifyCode.error)} />
        )}
        <Button
          label={t('code.submit')}
          isDisabled={code.length < VERIFICATION_CODE_LENGTH}
          isLoading={verifyCode.isPending}
          onPress={() => submitCode(code)}
        />
        <Button
          variant="plain"
          label={
            resendWaitSec > 0 ? t('code.resendIn', { seconds: resendWaitSec }) : t('code.resend')
          }
          isDisabled={resendWaitSec > 0}
          isLoading={requestCode.isPending}
          onPress={resendCode}
        />
      </StepLayout>
    </Screen>
  );
}
