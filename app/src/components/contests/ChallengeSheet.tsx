import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FriendPicker } from '@/components/friends/FriendPicker';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

import { useStartContest } from './useStartContest';

export function ChallengeSheet({
  clipId,
  onClose,
}: {
  clipId: string;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('community');
  const { isStarting, startContest } = useStartContest(clipId, onClose);
  return (
    <Sheet isVisible title={t('contests.sheetTitle')} onClose={onClose}>
      <Text color="muted">{t('contests.rules')}</Text>
      <FriendPicker actionLabel={t('contests.challenge')} onPick={startContest} onLeave={onClose} />
      <Button
        label={t('contests.postOpen')}
        icon="globe-outline"
        isLoading={isStarting}
        onPress={() => startContest(null)}
      />
    </Sheet>
  );
}
