import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { SplitView } from '@/components/ui/SplitView';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/hooks/useLayout';

export type SectionName = 'queue' | 'reports' | 'history';

interface Props<Item> {
  name: SectionName;
  tabs: ReactElement;
  query: UseInfiniteQueryResult<Item[]>;
  getKey(item: Item): string;
  /** Items have a detail by default. */
  hasDetail?(item: Item): boolean;
  renderSummary(item: Item): ReactElement;
  renderDetail(item: Item): ReactElement;
  /** Opens the detail as a screen, when it does not fit beside the list. */
  onOpen(item: Item): void;
}

/** One list of the Moderation screen. On a wide screen, a decision moves on to the oldest item. */
export function ModerationSection<Item extends { title: string }>({
  name,
  tabs,
  query,
  getKey,
  hasDetail = () => true,
  renderSummary,
  renderDetail,
  onOpen,
}: Props<Item>): ReactElement {
  const { t } = useTranslation('moderation');
  const { isTablet, isSplit } = useLayout();
  const [selectedKey, setSelectedKey] = useState<string>();
  const openableItems = query.data?.filter(hasDetail) ?? [];
  const selectedItem =
    openableItems.find((item) => getKey(item) === selectedKey) ?? openableItems.at(0);

  function renderItem(item: Item): ReactElement {
    const card = <Card isSelected={isSplit && item === selectedItem}>{renderSummary(item)}</Card>;
    if (!hasDetail(item)) return card;
    return (
      <Touchable
        label={item.title}
        onPress={() => (isSplit ? setSelectedKey(getKey(item)) : onOpen(item))}
      >
        {card}
      </Touchable>
    );
  }

  const emptyState = (
    <EmptyState
      pose="cheering"
      title={t(`sections.${name}.emptyTitle`)}
      message={t(`sections.${name}.emptyMessage`)}
    />
  );
  return (
    <SplitView
      list={
        <Screen title={t('title')} isScrollable={false}>
          <PagedList
            query={query}
            getKey={getKey}
            renderItem={renderItem}
            header={tabs}
            columnCount={isTablet && !isSplit ? 2 : 1}
            emptyState={emptyState}
            skeleton={<SkeletonList heights={[108, 108, 108]} />}
          />
        </Screen>
      }
      detail={
        selectedItem ? (
          <Fragment key={getKey(selectedItem)}>{renderDetail(selectedItem)}</Fragment>
        ) : (
          <Column fill gap="md" align="center" justify="center">
            <Icon name="shield-checkmark-outline" color="faint" size={64} />
            <Text color="muted">{t('noSelection')}</Text>
          </Column>
        )
      }
    />
  );
}
