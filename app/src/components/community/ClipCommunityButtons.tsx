import type { Clip } from '@cuebird/domain/clips/clip';
import { listRoles } from '@cuebird/domain/discovery/series';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChallengeSheet } from '@/components/contests/ChallengeSheet';
import { InviteSheet } from '@/components/joint-dubs/InviteSheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

const BUTTON_PROPS = {
  fill: true,
  variant: 'soft',
  style: { minHeight: MIN_TOUCH_SIZE + 2 },
} as const;

/** Invite friend and Challenge, for a public clip that the learner can dub. */
export function ClipCommunityButtons({ clip }: { clip: Clip }): ReactElement | null {
  const { t } = useTranslation('community');
  const [openSheet, setOpenSheet] = useState<'invite' | 'challenge'>();
  if (clip.status !== 'approved' || clip.isLocked) return null;
  return (
    <Row gap="sm" align="stretch">
      {listRoles(clip).length > 1 && (
        <Button
          {...BUTTON_PROPS}
          label={t('jointDubs.inviteFriend')}
          icon="people"
          onPress={() => setOpenSheet('invite')}
        />
      )}
      <Button
        {...BUTTON_PROPS}
        label={t('contests.challenge')}
        icon="flash"
        onPress={() => setOpenSheet('challenge')}
      />
      {openSheet === 'invite' && (
        <InviteSheet clip={clip} onClose={() => setOpenSheet(undefined)} />
      )}
      {openSheet === 'challenge' && (
        <ChallengeSheet clipId={clip.id} onClose={() => setOpenSheet(undefined)} />
      )}
    </Row>
  );
}
