import type { Clip } from '@cuebird/domain/clips/clip';
import { listRoles } from '@cuebird/domain/discovery/series';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useDrafts } from '@/data/works';

import { RoleSheet } from './RoleSheet';
import { UnlockButton } from './UnlockButton';

const MODE_ICONS = { dub: 'mic', song: 'musical-notes', book: 'book' } as const;

interface Props {
  clip: Clip;
  /** A character chosen on an earlier screen. It is ignored if the clip has no such role. */
  speaker?: string;
}

/** Opens the Studio, after a choice of character where one is needed, or the paywall. */
export function DubButton({ clip, speaker }: Props): ReactElement {
  const { t } = useTranslation('discovery');
  const navigation = useNavigation();
  const [isChoosingRole, setIsChoosingRole] = useState(false);
  const drafts = useDrafts().drafts.filter((draft) => draft.clip.id === clip.id);
  const mode = clip.kind === 'song' || clip.kind === 'book' ? clip.kind : 'dub';
  const roles = listRoles(clip);
  const chosenRole = roles.find((role) => role.name === speaker);
  const draft = drafts.find((candidate) => !chosenRole || candidate.speaker === chosenRole.name);

  function openStudio(roleSpeaker: string | null): void {
    setIsChoosingRole(false);
    navigation.navigate('Studio', { clipId: clip.id, speaker: roleSpeaker ?? undefined });
  }

  function getPrimaryAction(): ButtonProps {
    if (draft) {
      return {
        label: t(`clip.resume.${mode}`),
        onPress: () => navigation.navigate('Studio', { clipId: clip.id, workId: draft.id }),
      };
    }
    if (chosenRole) {
      const { name } = chosenRole;
      return { label: t('clip.dubAs', { name }), onPress: () => openStudio(name) };
    }
    return {
      label: t(`clip.start.${mode}`),
      onPress: () => (roles.length > 1 ? setIsChoosingRole(true) : openStudio(null)),
    };
  }

  // A draft from before a membership lapsed can be finished; no new work can start.
  if (clip.isLocked && !draft) return <UnlockButton clipId={clip.id} />;
  const canChangeRole = roles.length > 1 && !clip.isLocked && (draft ?? chosenRole) !== undefined;
  return (
    <Row gap="sm">
      <Button fill icon={MODE_ICONS[mode]} {...getPrimaryAction()} />
      {canChangeRole && (
        <IconButton
          label={t('clip.otherRole')}
          icon="swap-horizontal"
          variant="soft"
          size={52}
          onPress={() => setIsChoosingRole(true)}
        />
      )}
      <RoleSheet
        clip={clip}
        draftSpeakers={drafts.map((candidate) => candidate.speaker)}
        isVisible={isChoosingRole}
        onChoose={openStudio}
        onClose={() => setIsChoosingRole(false)}
      />
    </Row>
  );
}
