import type { Clip, Line } from '@cuebird/domain/clips/clip';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';

export function SpeakerAvatar({
  clip,
  line,
  size,
}: {
  clip: Clip;
  line: Line;
  size: number;
}): ReactElement {
  return (
    <Avatar
      avatarId={clip.speakers.find(({ name }) => name === line.speaker)?.avatarId ?? null}
      size={size}
    />
  );
}
