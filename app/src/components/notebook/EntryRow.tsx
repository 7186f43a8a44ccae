import { selectMeaning } from '@cuebird/domain/dictionary/wordText';
import { convertEntryToWord } from '@cuebird/domain/notebook/entryWords';
import type { NotebookEntry } from '@cuebird/domain/notebook/notebookEntry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HighlightedSentence } from '@/components/dictionary/HighlightedSentence';
import { WordTitle } from '@/components/dictionary/WordTitle';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useNotebookActions, type NotebookContent } from '@/data/notebook';
import { useFormat } from '@/i18n/useFormat';
import { SPACING } from '@/theme/tokens';

interface Props {
  entry: NotebookEntry;
  notebook: NotebookContent;
  isSelected: boolean;
  onPress(): void;
}

export function EntryRow({ entry, notebook, isSelected, onPress }: Props): ReactElement {
  const { t } = useTranslation(['notebook', 'wordBooks']);
  const { language } = useFormat();
  const { setMastered } = useNotebookActions();
  const { text, source, isMastered } = entry;
  const word = convertEntryToWord(notebook.studyLanguage, entry, notebook.media);
  const meaning =
    selectMeaning(word.meaning, language) ||
    t(notebook.hasUnsentChanges ? 'meaningPending' : 'wordBooks:word.noMeaning');
  return (
    <Card isSelected={isSelected} gap="xs" style={styles.card}>
      <Touchable label={`${text}, ${meaning}`} style={styles.content} onPress={onPress}>
        <Row>
          <WordTitle word={word} form={text} />
        </Row>
        <Text color={entry.word ? 'text' : 'muted'} numberOfLines={2}>
          {meaning}
        </Text>
        {source && (
          <Row gap="sm">
            <Icon
              name={source.kind === 'clip' ? 'film-outline' : 'headset-outline'}
              color="muted"
              size={14}
            />
            <HighlightedSentence
              text={source.text}
              highlight={source.lineWord}
              highlightColor="accent"
              variant="caption"
              color="muted"
              numberOfLines={1}
            />
          </Row>
        )}
      </Touchable>
      <IconButton
        label={t(isMastered ? 'markWordLearning' : 'markWordMastered', { text })}
        icon={isMastered ? 'checkmark-circle' : 'checkmark-circle-outline'}
        color={isMastered ? 'good' : 'muted'}
        size={52}
        onPress={() => setMastered(entry, !isMastered)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: SPACING.xs },
  content: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.md, paddingLeft: SPACING.lg },
});
