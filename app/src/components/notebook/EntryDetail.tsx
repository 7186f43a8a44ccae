import { convertEntryToWord, findSourceMedia } from '@cuebird/domain/notebook/entryWords';
import type { NotebookEntry } from '@cuebird/domain/notebook/notebookEntry';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PracticeButtons } from '@/components/dictionary/PracticeButtons';
import { Quotation } from '@/components/dictionary/Quotation';
import { SceneFrame } from '@/components/dictionary/SceneFrame';
import { WordHeading } from '@/components/dictionary/WordHeading';
import { OpenSayItContext } from '@/components/dictionary/WordListLayout';
import { WordMeaning } from '@/components/dictionary/WordMeaning';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useNotebookActions, type NotebookContent } from '@/data/notebook';
import { useAccount } from '@/hooks/useAccount';
import { useAudioClipPlayer } from '@/hooks/useAudioClipPlayer';

interface Props {
  entry: NotebookEntry;
  notebook: NotebookContent;
  onDeleted(): void;
}

export function EntryDetail({ entry, notebook, onDeleted }: Props): ReactElement {
  const { t } = useTranslation(['notebook', 'common']);
  const { api } = useAccount();
  const openSayIt = use(OpenSayItContext);
  const { removeEntry, setMastered } = useNotebookActions();
  const { isPlaying, playAudio, stopAudio } = useAudioClipPlayer();
  const { source, isMastered } = entry;
  const word = convertEntryToWord(notebook.studyLanguage, entry, notebook.media);
  const media = findSourceMedia(entry, notebook.media);

  function deleteEntry(): void {
    onDeleted();
    removeEntry(entry);
  }

  const replayButton = source && media && !word.scene && (
    <IconButton
      label={isPlaying ? t('common:pause') : t('replay')}
      icon={isPlaying ? 'pause' : 'play'}
      variant="primary"
      onPress={() =>
        isPlaying ? stopAudio() : void playAudio(api.resolveUrl(media.mediaUrl), source)
      }
    />
  );

  return (
    <Column gap="lg">
      <WordHeading word={word} />
      {!entry.word && notebook.hasUnsentChanges ? (
        <Text color="muted">{t('meaningPending')}</Text>
      ) : (
        <WordMeaning word={source ? { ...word, example: null } : word} />
      )}
      {source && (
        <Column gap="sm">
          {word.scene && <SceneFrame scene={word.scene} />}
          <Quotation
            label={media ? t('sourceTitle', { title: media.title }) : t('sourceLine')}
            sentence={source}
            highlight={source.lineWord}
            trailing={replayButton}
          />
        </Column>
      )}
      <Row gap="sm" align="flex-start">
        <Row fill wrap gap="sm">
          <Button
            label={t(isMastered ? 'markLearning' : 'markMastered')}
            icon={isMastered ? 'refresh' : 'checkmark'}
            variant={isMastered ? 'soft' : 'primary'}
            size="small"
            onPress={() => setMastered(entry, !isMastered)}
          />
          <PracticeButtons word={word} onSayIt={openSayIt} />
        </Row>
        <IconButton
          label={t('common:delete')}
          icon="trash-outline"
          color="weak"
          onPress={deleteEntry}
        />
      </Row>
    </Column>
  );
}
