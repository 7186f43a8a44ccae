import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsScreenVisible } from '@/hooks/useIsScreenActive';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { createStylesHook } from '@/theme/theme';
import { CONTENT_WIDTHS, SPACING } from '@/theme/tokens';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ToastHost } from './ToastHost';

interface Props extends ScreenHeaderProps {
  children: ReactNode;
  /** Fixed below the content: a summary and the primary action. */
  footer?: ReactNode;
  /** Fixed between the content and the footer, from edge to edge, such as the mini player. */
  toolbar?: ReactNode;
  /** Set to false when the content is a list or fills the screen. It then has no padding. */
  isScrollable?: boolean;
  contentWidth?: keyof typeof CONTENT_WIDTHS;
  onRefresh?(): unknown;
  scrollRef?: Ref<ScrollView>;
}

/** A header, content and an optional footer, clear of the safe areas and the keyboard. */
export function Screen({
  children,
  footer,
  toolbar,
  isScrollable = true,
  contentWidth = 'regular',
  onRefresh,
  scrollRef,
  ...headerProps
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const isVisible = useIsScreenVisible();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const contentInset = footer || toolbar ? 0 : bottomInset;
  // Android's three-button bar fills its whole inset, so the footer adds a margin to it.
  const footerPadding = Math.max(bottomInset + SPACING.sm, SPACING.md);
  const column = [styles.column, { maxWidth: CONTENT_WIDTHS[contentWidth] }];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which would otherwise leave a gap above it.
      keyboardVerticalOffset={footer ? SPACING.md - footerPadding : 0}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <ScreenHeader {...headerProps} columnStyle={column} />
      <View style={styles.fill}>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              column,
              styles.scrollContent,
              { paddingBottom: contentInset + SPACING.lg },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill, { paddingBottom: contentInset }]}>{children}</View>
        )}
        {isVisible && <ToastHost layer="screen" offset={{ bottom: contentInset + SPACING.md }} />}
      </View>
      {toolbar ? <View style={{ paddingBottom: footer ? 0 : bottomInset }}>{toolbar}</View> : null}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: footerPadding }]}>
          <View style={[column, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', alignSelf: 'center' },
  scrollContent: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  fill: { flex: 1 },
  footer: {
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  footerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
