import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import { useRequestFriendMutation } from '@/data/friends';
import { describeError } from '@/i18n/describeError';
import { showToast } from '@/services/toasts';

export function AddFriendForm({ initialCode }: { initialCode: string }): ReactElement {
  const { t } = useTranslation('community');
  const request = useRequestFriendMutation();
  const [friendCode, setFriendCode] = useState(initialCode);
  const isEmpty = friendCode.trim() === '';

  function sendRequest(): void {
    if (isEmpty) return;
    request.mutate(
      { body: { friendCode } },
      {
        onSuccess({ relation, displayName }) {
          setFriendCode('');
          showToast({
            message: t(relation === 'friend' ? 'friends.nowFriends' : 'friends.requestSent', {
              name: displayName,
            }),
          });
        },
      },
    );
  }

  return (
    <Card>
      <TextField
        label={t('friends.codeLabel')}
        placeholder="ABCD-2345"
        icon="person-add-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="send"
        value={friendCode}
        error={request.isError ? describeError(request.error) : undefined}
        onChangeText={(text) => {
          setFriendCode(text);
          request.reset();
        }}
        onSubmitEditing={sendRequest}
      />
      {!isEmpty && (
        <Button
          label={t('friends.sendRequest')}
          isLoading={request.isPending}
          onPress={sendRequest}
        />
      )}
    </Card>
  );
}
