import type { WordSummary } from '@cuebird/domain/dictionary/word';
import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { PanePlaceholder } from '@/components/ui/PanePlaceholder';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { DetailPaneContext, SplitView } from '@/components/ui/SplitView';
import { useLayout } from '@/hooks/useLayout';

import { SayItSheet } from './SayItSheet';

/** The layout owns this sheet, so that a rotation, which moves the word, keeps a running take. */
export const OpenSayItContext = createContext<(word: WordSummary) => void>(noop);

interface Props {
  /** The screen that holds the list. */
  children: ReactNode;
  /** The selected word; null when none is. */
  detail: ReactNode;
  onCloseDetail(): void;
}

export function useHasWordPane(): boolean {
  const isInDetailPane = use(DetailPaneContext);
  return useLayout().isSplit && !isInDetailPane;
}

/** Shows the selected word beside its list where there is room, and otherwise in a sheet. */
export function WordListLayout({ children, detail, onCloseDetail }: Props): ReactElement {
  const { t } = useTranslation('wordBooks');
  const isFocused = useIsFocused();
  const isInDetailPane = use(DetailPaneContext);
  const hasPane = useHasWordPane();
  const [sayItWord, setSayItWord] = useState<WordSummary | null>(null);
  const pane = hasPane && (
    <Screen>
      {detail ? (
        <Card>{detail}</Card>
      ) : (
        <PanePlaceholder icon="book-outline" message={t('word.choose')} />
      )}
    </Screen>
  );
  return (
    <OpenSayItContext value={setSayItWord}>
      {isInDetailPane ? children : <SplitView list={children} detail={pane} />}
      <Sheet
        isVisible={isFocused && !hasPane && !sayItWord && Boolean(detail)}
        onClose={onCloseDetail}
      >
        {detail}
      </Sheet>
      {sayItWord && <SayItSheet word={sayItWord} onClose={() => setSayItWord(null)} />}
    </OpenSayItContext>
  );
}
