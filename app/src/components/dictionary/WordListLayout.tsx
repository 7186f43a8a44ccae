import { useIsFocused } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { DetailPaneContext, SplitView } from '@/components/ui/SplitView';
import { useLayout } from '@/hooks/useLayout';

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
  const pane = hasPane && (
    <Screen>
      {detail ? (
        <Card>{detail}</Card>
      ) : (
        <EmptyState pose="reading" title={t('word.choose')} message={t('word.chooseMessage')} />
      )}
    </Screen>
  );
  return (
    <>
      {isInDetailPane ? children : <SplitView list={children} detail={pane} />}
      <Sheet isVisible={isFocused && !hasPane && Boolean(detail)} onClose={onCloseDetail}>
        {detail}
      </Sheet>
    </>
  );
}
