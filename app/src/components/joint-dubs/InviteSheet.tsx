import type { Clip } from '@cuebird/domain/clips/clip';
import { listRoles } from '@cuebird/domain/discovery/series';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenCommunityItem } from '@/components/community/useOpenCommunityItem';
import { FriendPicker } from '@/components/friends/FriendPicker';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Column } from '@/components/ui/Column';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCreateJointDubMutation } from '@/data/invitations';
import { createId } from '@/services/ids';

export function InviteSheet({ clip, onClose }: { clip: Clip; onClose(): void }): ReactElement {
  const { t } = useTranslation('community');
  const creation = useCreateJointDubMutation();
  const openItem = useOpenCommunityItem();
  // A double tap or a retry sends the same id, and so creates one invitation.
  const [id] = useState(createId);
  const hostOptions = listRoles(clip).map(({ name }) => ({ value: name, label: name }));
  const [hostSpeaker, setHostSpeaker] = useState(hostOptions[0].value);
  const [chosenGuestSpeaker, setChosenGuestSpeaker] = useState<string>();
  const guestOptions = hostOptions.filter(({ value }) => value !== hostSpeaker);
  const guestSpeaker = (
    guestOptions.find(({ value }) => value === chosenGuestSpeaker) ?? guestOptions[0]
  ).value;

  function inviteFriend(guestId: string): void {
    creation.mutate(
      { body: { id, clipId: clip.id, guestId, hostSpeaker, guestSpeaker } },
      {
        onSuccess() {
          onClose();
          openItem({ kind: 'joint-dub', id });
        },
      },
    );
  }

  return (
    <Sheet isVisible title={t('jointDubs.sheetTitle')} onClose={onClose}>
      <Column>
        <Text variant="label" color="muted">
          {t('jointDubs.yourRole')}
        </Text>
        <ChipGroup isOnCard options={hostOptions} value={hostSpeaker} onChange={setHostSpeaker} />
      </Column>
      {guestOptions.length > 1 && (
        <Column>
          <Text variant="label" color="muted">
            {t('jointDubs.friendRole')}
          </Text>
          <ChipGroup
            isOnCard
            options={guestOptions}
            value={guestSpeaker}
            onChange={setChosenGuestSpeaker}
          />
        </Column>
      )}
      <Column>
        <Text variant="label" color="muted">
          {t('jointDubs.whoPlays', { speaker: guestSpeaker })}
        </Text>
        <FriendPicker actionLabel={t('jointDubs.invite')} onPick={inviteFriend} onLeave={onClose} />
      </Column>
    </Sheet>
  );
}
