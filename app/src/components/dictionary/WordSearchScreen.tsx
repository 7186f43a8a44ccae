import type { ListedWord } from '@cuebird/domain/dictionary/word';
import { getStudyLanguage } from '@cuebird/domain/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useProfile } from '@/data/profile';
import { useWordSearchPages } from '@/data/wordBooks';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { SPACING } from '@/theme/tokens';

import { NoMatchState } from './NoMatchState';
import { WordDetail } from './WordDetail';
import { WordListLayout } from './WordListLayout';
import { WordRow } from './WordRow';

const HINT_KEYS = { en: 'english', ja: 'japanese', zh: 'mandarin' } as const;

export function WordSearchScreen(): ReactElement {
  const { t } = useTranslation('wordBooks');
  const hintKey = HINT_KEYS[getStudyLanguage(useProfile().learnLang)];
  const [typedText, setTypedText] = useState('');
  const [selectedWord, setSelectedWord] = useState<ListedWord | null>(null);
  const search = useDebouncedValue(typedText.trim());
  const query = useWordSearchPages(search);

  function selectWord(word: ListedWord): void {
    Keyboard.dismiss();
    setSelectedWord(word);
  }

  return (
    <WordListLayout
      detail={selectedWord && <WordDetail key={selectedWord.id} summary={selectedWord} />}
      onCloseDetail={() => setSelectedWord(null)}
    >
      <Screen title={t('search.title')} isScrollable={false}>
        <View style={styles.field}>
          <SearchField
            label={t('search.label')}
            value={typedText}
            onChangeText={setTypedText}
            autoFocus
          />
        </View>
        {search ? (
          <PagedList
            key={search}
            query={query}
            getKey={(word) => word.id}
            renderItem={(word) => (
              <WordRow
                word={word}
                isSelected={word.id === selectedWord?.id}
                onPress={() => selectWord(word)}
              />
            )}
            emptyState={<NoMatchState search={search} onClear={() => setTypedText('')} />}
          />
        ) : (
          <View style={styles.invitation}>
            <EmptyState title={t('search.invitation')} message={t(`search.hints.${hintKey}`)} />
          </View>
        )}
      </Screen>
    </WordListLayout>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  invitation: { flex: 1, paddingHorizontal: SPACING.lg },
});
