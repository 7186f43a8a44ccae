import type { Episode } from '@cuebird/domain/listen/episode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

import { useDownloadControl } from '../useDownloadControl';

interface Props {
  episode: Episode;
  onOptionsPress(): void;
}

export function EpisodeActions({ episode, onOptionsPress }: Props): ReactElement {
  const { t } = useTranslation('listen');
  const { label, icon, onPress } = useDownloadControl(episode);
  return (
    <>
      <IconButton label={label} icon={icon} color="onMedia" onPress={onPress} />
      <IconButton
        label={t('player.options')}
        icon="options-outline"
        color="onMedia"
        onPress={onOptionsPress}
      />
    </>
  );
}
