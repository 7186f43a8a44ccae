import { clamp } from 'es-toolkit';
import { Children, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/Column';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useLayout } from '@/hooks/useLayout';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { SPACING } from '@/theme/tokens';

const CARD_GAP = SPACING.md;
const PHONE_COLUMN_COUNT = 2;
// Reserved in a row that scrolls, so that the edge of the next card shows.
const OVERFLOW_HINT_WIDTH = 16;
const TABLET_CARD_WIDTHS = {
  landscape: { min: 190, max: 400 },
  portrait: { min: 140, max: 220 },
};
const MAX_SPLIT_CARD_WIDTH = 285;

interface Props {
  title: string;
  cardShape?: keyof typeof TABLET_CARD_WIDTHS;
  onSeeAll(): void;
  /** One element for each card. */
  children: ReactNode;
}

/** A titled row of cards, sized so that a whole number of them fills its width. */
export function CardCarousel({
  title,
  cardShape = 'landscape',
  onSeeAll,
  children,
}: Props): ReactElement {
  const { isTablet, isSplit } = useLayout();
  const [rowWidth, onLayout] = useMeasuredWidth();
  const cardCount = Children.count(children);
  const { min, max } = TABLET_CARD_WIDTHS[cardShape];
  const maxCardWidth = isSplit ? Math.min(max, MAX_SPLIT_CARD_WIDTH) : max;
  const columnCount = isTablet
    ? clamp(cardCount, Math.ceil(rowWidth / maxCardWidth), Math.round(rowWidth / (min + CARD_GAP)))
    : PHONE_COLUMN_COUNT;
  const usableWidth = rowWidth - (cardCount > columnCount ? OVERFLOW_HINT_WIDTH : 0);
  const cardWidth = (usableWidth + CARD_GAP) / columnCount - CARD_GAP;
  return (
    <Column gap="md" onLayout={onLayout}>
      <SectionHeader title={title} onSeeAll={onSeeAll} />
      {rowWidth > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          snapToInterval={cardWidth + CARD_GAP}
          decelerationRate="fast"
          style={styles.scroller}
          contentContainerStyle={styles.cards}
        >
          {Children.map(children, (card) => (
            <View style={{ width: cardWidth }}>{card}</View>
          ))}
        </ScrollView>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  cards: { gap: CARD_GAP, paddingHorizontal: SPACING.lg },
});
