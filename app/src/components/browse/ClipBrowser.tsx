import type { ClipSummary } from '@cuebird/domain/clips/clip';
import { useNavigation } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ClipCard } from '@/components/clips/ClipCard';
import { ClipDetail } from '@/components/clips/ClipDetail';
import { ClipGridSkeleton } from '@/components/clips/ClipGridSkeleton';
import { PagedList } from '@/components/ui/PagedList';
import { PanePlaceholder } from '@/components/ui/PanePlaceholder';
import { Screen } from '@/components/ui/Screen';
import { SplitView } from '@/components/ui/SplitView';
import { useLayout } from '@/hooks/useLayout';

interface Props {
  title: string;
  query: UseInfiniteQueryResult<ClipSummary[]>;
  emptyState: ReactElement;
  /** Fixed above the grid. */
  filters?: ReactNode;
  /** A change returns the grid to its top. */
  filterKey?: string;
}

/** A grid of clips, with the selected clip beside it on a wide screen. */
export function ClipBrowser({ title, query, emptyState, filters, filterKey }: Props): ReactElement {
  const { t } = useTranslation('discovery');
  const navigation = useNavigation();
  const { isTablet, isSplit } = useLayout();
  const [chosenClipId, setChosenClipId] = useState<string>();
  const selectedClipId = chosenClipId ?? query.data?.at(0)?.id;
  const columnCount = isTablet && !isSplit ? 3 : 2;

  function openClip(clipId: string): void {
    Keyboard.dismiss();
    if (isSplit) setChosenClipId(clipId);
    else navigation.navigate('ClipDetail', { clipId });
  }

  return (
    <SplitView
      list={
        <Screen title={title} isScrollable={false} contentWidth="wide">
          {filters}
          <PagedList
            key={filterKey}
            query={query}
            columnCount={columnCount}
            getKey={(clip) => clip.id}
            renderItem={(clip) => (
              <ClipCard
                clip={clip}
                isSelected={isSplit && clip.id === selectedClipId}
                onPress={() => openClip(clip.id)}
              />
            )}
            skeleton={<ClipGridSkeleton columnCount={columnCount} rowCount={4} />}
            emptyState={emptyState}
          />
        </Screen>
      }
      detail={
        selectedClipId ? (
          <ClipDetail clipId={selectedClipId} startsPlaying={chosenClipId !== undefined} />
        ) : (
          <PanePlaceholder icon="film-outline" message={t('browse.noSelection')} />
        )
      }
    />
  );
}
