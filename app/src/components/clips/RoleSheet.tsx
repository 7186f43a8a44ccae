import type { Clip } from '@cuebird/domain/clips/clip';
import { listRoles } from '@cuebird/domain/discovery/series';
import { selectRoleLines } from '@cuebird/domain/works/work';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Column } from '@/components/ui/Column';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

const AVATAR_SIZE = 46;

interface Props {
  clip: Clip;
  /** The roles in which the learner has a draft. Null stands for all lines. */
  draftSpeakers: (string | null)[];
  isVisible: boolean;
  onChoose(speaker: string | null): void;
  onClose(): void;
}

export function RoleSheet({ clip, draftSpeakers, onChoose, ...sheetProps }: Props): ReactElement {
  const { t } = useTranslation('discovery');

  function renderRole(speaker: string | null, picture: ReactElement): ReactElement {
    return (
      <ListRow
        key={speaker}
        leading={picture}
        title={speaker ?? t('clip.allRoles')}
        subtitle={t('lineCount', { count: selectRoleLines(clip.lines, speaker).length })}
        value={draftSpeakers.includes(speaker) ? t('clip.inProgress') : undefined}
        onPress={() => onChoose(speaker)}
      />
    );
  }

  return (
    <Sheet title={t('clip.roleTitle')} {...sheetProps}>
      <Text color="muted">{t('clip.roleHint')}</Text>
      <Column>
        {listRoles(clip).map(({ name, avatarId }) =>
          renderRole(name, <Avatar avatarId={avatarId} size={AVATAR_SIZE} />),
        )}
        {renderRole(null, <IconTile icon="people" size={AVATAR_SIZE} />)}
      </Column>
    </Sheet>
  );
}
