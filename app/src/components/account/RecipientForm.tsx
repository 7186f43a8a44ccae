import { isPhoneCountry, parseRecipient, type Recipient } from '@cuebird/domain/accounts/recipient';
import { ApiRefusal } from '@cuebird/domain/api/responses';
import { useLocales } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useIsPhoneSignInOffered, useRequestCodeMutation } from '@/data/signIn';
import { describeError } from '@/i18n/describeError';
import type { AppServices } from '@/services/appServices';

const CHANNELS = ['email', 'phone'] as const;
const FIELD_PROPS = {
  email: { icon: 'mail-outline', inputMode: 'email', autoComplete: 'email' },
  phone: { icon: 'call-outline', inputMode: 'tel', autoComplete: 'tel' },
} as const;

interface Props {
  services: AppServices;
  onCodeSent(recipient: string): void;
}

export function RecipientForm({ services, onCodeSent }: Props): ReactElement {
  const { t } = useTranslation('account');
  const regionCode = useLocales()[0].regionCode ?? '';
  const isPhoneOffered = useIsPhoneSignInOffered(services);
  const requestCode = useRequestCodeMutation(services);
  const [channel, setChannel] = useState<Recipient['channel']>('email');
  const [typedTexts, setTypedTexts] = useState({ email: '', phone: '' });
  const [errorMessage, setErrorMessage] = useState<string>();

  function submitRecipient(): void {
    const recipient = parseRecipient(
      typedTexts[channel],
      isPhoneCountry(regionCode) ? regionCode : undefined,
    );
    if (!recipient) return setErrorMessage(t(`signIn.${channel}Invalid`));
    requestCode.mutate(recipient.address, {
      onSuccess: () => onCodeSent(recipient.address),
      onError(error) {
        // The code that was sent a moment ago still works.
        const hasValidCode =
          error instanceof ApiRefusal && error.errorCode === 'codeRequestedTooSoon';
        if (hasValidCode) onCodeSent(recipient.address);
        else setErrorMessage(describeError(error));
      },
    });
  }

  return (
    <Column gap="md">
      {isPhoneOffered && (
        <SegmentedControl
          options={CHANNELS.map((value) => ({ value, label: t(`signIn.${value}`) }))}
          value={channel}
          onChange={(value) => {
            setChannel(value);
            setErrorMessage(undefined);
          }}
        />
      )}
      <TextField
        {...FIELD_PROPS[channel]}
        key={channel}
        label={t(`signIn.${channel}Label`)}
        placeholder={t(`signIn.${channel}Label`)}
        isLabelHidden
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={typedTexts[channel]}
        error={errorMessage}
        onChangeText={(text) => {
          setTypedTexts({ ...typedTexts, [channel]: text });
          setErrorMessage(undefined);
        }}
        onSubmitEditing={submitRecipient}
      />
      <Button
        label={t('signIn.sendCode')}
        isLoading={requestCode.isPending}
        onPress={submitRecipient}
      />
      <Text variant="caption" color="muted" align="center">
        {t('signIn.hint')}
      </Text>
    </Column>
  );
}
